"""The commands that prepare a deployment."""

import secrets
import sys
from typing import Annotated

import typer
from pydantic import ValidationError

from balcao.commands import support
from balcao.core.runtime import Runtime, open_transaction
from balcao.core.settings import DatabaseSettings
from balcao.migration import migrate_database
from balcao.staff.accounts import create_staff_account
from balcao.staff.models import StaffRole
from balcao.staff.schemas import StaffAccountCreation

commands = typer.Typer()


@commands.command()
def migrate() -> None:
    """Bring the database to the current schema."""
    migrate_database(support.load_settings(DatabaseSettings))


@commands.command()
def generate_keys() -> None:
    """Print new secrets, as lines for the .env file."""
    typer.echo(f"SECRET_KEY={secrets.token_hex(32)}")
    typer.echo(f"CARD_SIGNING_KEY={secrets.token_hex(32)}")


@commands.command()
def create_administrator(
    name: Annotated[str, typer.Option(prompt=True)],
    email: Annotated[str, typer.Option(prompt=True)],
    password: Annotated[str, typer.Option(prompt=True, hide_input=True, confirmation_prompt=True)],
) -> None:
    """Create a staff account with the administrator role."""
    try:
        creation = StaffAccountCreation(
            name=name, email=email, password=password, role=StaffRole.ADMINISTRATOR
        )
    except ValidationError as error:
        sys.exit(support.describe_validation_error(error))

    async def create_account(runtime: Runtime) -> None:
        async with open_transaction(runtime) as session:
            await create_staff_account(session, creation)

    support.run_with_runtime(support.create_runtime(), create_account)
    typer.echo(f"Created administrator {creation.email}.")
