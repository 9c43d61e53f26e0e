MINIMUM_ACCESS = {"pullChanges": "viewer"}
