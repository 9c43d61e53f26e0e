MINIMUM_ACCESS = {
    "listProjects": "viewer",
    "getProject": "viewer",
    "createProject": "member",
    "updateProject": "member",
    "deleteProject": "admin",
    "restoreProject": "admin",
}
