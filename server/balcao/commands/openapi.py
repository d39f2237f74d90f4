import json
from pathlib import Path

import typer

from balcao.openapi import build_openapi_document

commands = typer.Typer()


@commands.command()
def write_openapi(output_path: Path) -> None:
    """Write the OpenAPI document."""
    # Building every route takes longer than the rest of any other command's startup.
    from balcao.app import create_api

    document = json.dumps(build_openapi_document(create_api()), indent=2, ensure_ascii=False)
    output_path.write_text(f"{document}\n", encoding="utf-8")
