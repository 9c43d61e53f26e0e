MINIMUM_ACCESS = {"listLibrary": "viewer"}
