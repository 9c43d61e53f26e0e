export { updateWebExport as default } from '../../dev/stack/webExport';
