MINIMUM_ACCESS = {
    "listLinks": "viewer",
    "getLink": "viewer",
    "createLink": "member",
    "updateLink": "member",
    "revokeLink": "member",
}
