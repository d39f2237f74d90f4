import pytest
from typer.testing import CliRunner

from balcao.__main__ import cli


@pytest.fixture
def run_import(app, settings, tmp_path):
    def run_command(content):
        path = tmp_path / "socios.csv"
        path.write_text(content, encoding="cp1252")
        environment = {"DATABASE_URL": settings.database_url}
        return CliRunner().invoke(cli, ["import-members", str(path)], env=environment)

    return run_command


def test_prints_rejected_rows_ignored_columns_and_counts(run_import):
    result = run_import("Nome;CPF;Observação\nAna;52998224725;\nBia;123;\n")

    assert result.output.splitlines() == [
        "Row 3 rejected. CPF: “123” não é um CPF válido.",
        "Column ignored: Observação",
        "Imported. created: 1, updated: 0, unchanged: 0, rejected: 1",
    ]


def test_fails_without_a_required_column(run_import):
    result = run_import("Nome;Cargo\nAna;Caixa\n")

    assert result.exit_code == 1
    assert "Coluna obrigatória ausente ou repetida no arquivo: CPF." in result.output
