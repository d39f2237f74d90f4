from datetime import timedelta

from sqlalchemy import delete, exists

from balcao.content_files.models import ContentFile
from balcao.core.clock import get_now
from balcao.core.models import Base, import_all_models
from balcao.core.runtime import Runtime, open_transaction

# An upload is unreferenced until staff save its form.
UNSAVED_UPLOAD_LIFETIME = timedelta(days=2)


async def delete_unreferenced_files(runtime: Runtime) -> None:
    """Delete the uploads that no foreign key references."""
    import_all_models()
    referencing_columns = [
        foreign_key.parent
        for table in Base.metadata.tables.values()
        for foreign_key in table.foreign_keys
        if foreign_key.column.table is ContentFile.__table__
    ]
    statement = (
        delete(ContentFile)
        .where(ContentFile.created_at < get_now() - UNSAVED_UPLOAD_LIFETIME)
        .where(*(~exists().where(column == ContentFile.id) for column in referencing_columns))
        .returning(ContentFile.path, ContentFile.thumbnail_path)
    )
    async with open_transaction(runtime) as session:
        deleted_rows = (await session.execute(statement)).all()
    for path, thumbnail_path in deleted_rows:
        await runtime.media.delete(path)
        if thumbnail_path:
            await runtime.media.delete(thumbnail_path)
