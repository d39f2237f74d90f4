from fastapi import APIRouter

from balcao.rich_text.parser import parse_blocks
from balcao.rich_text.schemas import RichTextPreview, RichTextPreviewInput
from balcao.staff.dependencies import require_roles
from balcao.staff.models import StaffRole

router = APIRouter(tags=["RichText"], dependencies=[require_roles(StaffRole.COMMUNICATIONS)])


@router.post("/rich-text/preview")
async def preview_rich_text(values: RichTextPreviewInput) -> RichTextPreview:
    return RichTextPreview(blocks=parse_blocks(values.html))
