import typer

from balcao.commands import imports, jobs, openapi, serve, setup

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
cli.add_typer(serve.commands)
cli.add_typer(setup.commands)
cli.add_typer(jobs.commands)
cli.add_typer(imports.commands)
cli.add_typer(openapi.commands)

if __name__ == "__main__":
    cli(prog_name="python -m balcao")
