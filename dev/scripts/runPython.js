import { runPython } from '../stack/commands';

runPython(process.argv.slice(2));
