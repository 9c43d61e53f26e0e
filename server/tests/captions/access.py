MINIMUM_ACCESS = {
    "createVoiceCaption": "member",
    "getVoiceCaption": "viewer",
    "deleteVoiceCaption": "member",
    "retryVoiceCaption": "member",
    "uploadVoiceCaptionFile": "member",
    "downloadVoiceCaptionFile": "viewer",
}
