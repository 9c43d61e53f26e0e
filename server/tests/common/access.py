MINIMUM_ACCESS = {"getHealth": "anonymous"}
