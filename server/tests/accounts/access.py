MINIMUM_ACCESS = {
    "sendCode": "anonymous",
    "verifyCode": "anonymous",
    "signInWithPassword": "anonymous",
    "refreshTokens": "anonymous",
    "signOut": "anonymous",
    "signOutOtherDevices": "account",
    "setPassword": "account",
}
