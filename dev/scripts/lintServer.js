import { createDatabase, runPython } from '../stack/commands';
import { ROOT_DIRECTORY } from '../stack/paths';

// --config applies the server's rules to the Python files in dev/, e2e/ and benchmarks/ too.
const RUFF_ARGUMENTS = ['--config', 'pyproject.toml', ROOT_DIRECTORY];

runPython(['-m', 'ruff', 'check', ...RUFF_ARGUMENTS]);
runPython(['-m', 'ruff', 'format', '--check', ...RUFF_ARGUMENTS]);
runPython(['-m', 'mypy']);
runPython(['.venv/bin/lint-imports']);

// makemigrations reads the history of applied migrations, so it needs a database.
createDatabase();
runPython(['manage.py', 'makemigrations', '--check', '--dry-run']);
