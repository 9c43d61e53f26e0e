MINIMUM_ACCESS = {
    "listTags": "viewer",
    "renameTag": "member",
    "deleteTag": "member",
    "addCaptureTag": "member",
    "removeCaptureTag": "member",
}
