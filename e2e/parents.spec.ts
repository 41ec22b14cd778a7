// Each module registers the tests for one part of the Parent Area.
