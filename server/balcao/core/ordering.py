from typing import Annotated

from pydantic import Field

# The sort key that staff give to an entry of a manually ordered list. Ties are allowed.
Position = Annotated[int, Field(ge=1, le=999)]
