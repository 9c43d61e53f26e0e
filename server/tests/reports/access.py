MINIMUM_ACCESS = {
    "listReports": "viewer",
    "createReport": "member",
    "getReport": "viewer",
    "deleteReport": "member",
    "retryReport": "member",
    "downloadReport": "viewer",
    "getReportViewLink": "viewer",
}
