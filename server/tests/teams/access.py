MINIMUM_ACCESS = {
    "createTeam": "account",
    "getTeam": "viewer",
    "updateTeam": "admin",
    "listMembers": "viewer",
    "updateMember": "admin",
    "removeMember": "admin",
    "reportUnsentCaptures": "viewer",
    "listInvites": "admin",
    "createInvite": "admin",
    "resendInvite": "admin",
    "revokeInvite": "admin",
    "acceptInvite": "account",
}
