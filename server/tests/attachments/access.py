MINIMUM_ACCESS = {
    "createAttachment": "member",
    "deleteAttachment": "member",
    "uploadAttachmentFile": "member",
    "downloadAttachmentFile": "viewer",
}
