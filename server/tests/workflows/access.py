MINIMUM_ACCESS = {
    "getMe": "account",
    "updateMe": "account",
    "deleteMe": "account",
    "mergeProject": "admin",
}
