from fastapi import APIRouter
from sqlalchemy import bindparam, select

from balcao.brazil.fields import PostalCode
from balcao.core.dependencies import ReadSession
from balcao.core.errors import NotFoundError, declare_errors
from balcao.middleware.public_cache import PUBLIC_READ
from balcao.postal_codes.models import PostalCodeEntry
from balcao.postal_codes.schemas import PostalCodeAddress

SELECT_ADDRESS = select(
    PostalCodeEntry.street, PostalCodeEntry.district, PostalCodeEntry.city, PostalCodeEntry.state
).where(PostalCodeEntry.code == bindparam("code"))

router = APIRouter(tags=["PostalCodes"], dependencies=[PUBLIC_READ])


@router.get("/cep/{code}", responses=declare_errors(NotFoundError))
async def get_postal_code(code: PostalCode, session: ReadSession) -> PostalCodeAddress:
    row = (await session.execute(SELECT_ADDRESS, {"code": code})).one_or_none()
    if row is None:
        raise NotFoundError("The postal code is not in the table.")
    return PostalCodeAddress.model_validate(row)
