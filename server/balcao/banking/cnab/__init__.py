"""CNAB 240 files. Positions are 1-based and inclusive, as in the bank manuals."""
