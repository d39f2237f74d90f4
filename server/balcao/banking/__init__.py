"""Brazilian banking formats. Pure functions: no database, no clock."""
