MINIMUM_ACCESS = {
    "listExports": "viewer",
    "createExport": "viewer",
    "getExport": "viewer",
    "deleteExport": "viewer",
    "retryExport": "viewer",
    "downloadExport": "viewer",
}
