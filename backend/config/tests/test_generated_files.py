from django.core.management import call_command


def test_openapi_file_matches_the_routes(settings, tmp_path):
    generated_path = tmp_path / "openapi.yaml"

    call_command("spectacular", urlconf="config.urls", file=generated_path, fail_on_warn=True)

    committed_text = (settings.BASE_DIR / "openapi.yaml").read_text()
    assert generated_path.read_text() == committed_text, "Run `npm run generate:api`"


def test_migrations_match_the_models(db, capsys):
    call_command("makemigrations", dry_run=True)

    assert capsys.readouterr().out == "No changes detected\n"
