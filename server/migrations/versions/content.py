"""News, benefits, locations, tour spaces and pages."""

import sqlalchemy as sa
from alembic import op

from balcao.core.models import compute_search_text

revision = "content"
down_revision = "partners"


def upgrade() -> None:
    op.create_table(
        "categories",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("news", "benefit", name="categorykind", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "search_name",
            sa.Text(),
            compute_search_text("name"),
            nullable=False,
        ),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("categories_pkey")),
        sa.UniqueConstraint("kind", "search_name", name=op.f("categories_kind_search_name_key")),
    )
    op.create_table(
        "content_files",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum(
                "picture",
                "logo",
                "portrait",
                "panorama",
                "document",
                name="filepurpose",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("path", sa.Text(), nullable=False),
        sa.Column("thumbnail_path", sa.Text(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("content_files_pkey")),
    )
    op.create_table(
        "locations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "headquarters",
                "branch",
                "leisure",
                name="locationkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("hours", sa.Text(), nullable=False),
        sa.Column("is_published", sa.Boolean(), nullable=False),
        sa.Column("postal_code", sa.Text(), nullable=True),
        sa.Column("street", sa.Text(), nullable=True),
        sa.Column("number", sa.Text(), nullable=True),
        sa.Column("complement", sa.Text(), nullable=True),
        sa.Column("district", sa.Text(), nullable=True),
        sa.Column("city", sa.Text(), nullable=True),
        sa.Column("state", sa.Text(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("locations_pkey")),
    )
    op.create_table(
        "benefits",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("partner_name", sa.Text(), nullable=False),
        sa.Column("discount", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("conditions", sa.Text(), nullable=True),
        sa.Column("address", sa.Text(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("is_published", sa.Boolean(), nullable=False),
        sa.Column(
            "search_text",
            sa.Text(),
            compute_search_text("partner_name || ' ' || discount || ' ' || description"),
            nullable=False,
        ),
        sa.Column("logo_id", sa.Uuid(), nullable=True),
        sa.Column("category_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["category_id"], ["categories.id"], name=op.f("benefits_category_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["logo_id"], ["content_files.id"], name=op.f("benefits_logo_id_fkey")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("benefits_pkey")),
    )
    op.create_index(op.f("benefits_category_id_index"), "benefits", ["category_id"], unique=False)
    op.create_table(
        "leaders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("role", sa.Text(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["photo_id"], ["content_files.id"], name=op.f("leaders_photo_id_fkey")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("leaders_pkey")),
    )
    op.create_table(
        "news_articles",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("summary", sa.Text(), nullable=True),
        sa.Column("body_html", sa.Text(), nullable=False),
        sa.Column("body_text", sa.Text(), nullable=False),
        sa.Column(
            "search_text",
            sa.Text(),
            compute_search_text("title || ' ' || coalesce(summary, '') || ' ' || body_text"),
            nullable=False,
        ),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("cover_id", sa.Uuid(), nullable=True),
        sa.Column("category_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["category_id"], ["categories.id"], name=op.f("news_articles_category_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["cover_id"], ["content_files.id"], name=op.f("news_articles_cover_id_fkey")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("news_articles_pkey")),
    )
    op.create_index(
        op.f("news_articles_category_id_index"), "news_articles", ["category_id"], unique=False
    )
    op.create_index(
        op.f("news_articles_published_at_id_index"),
        "news_articles",
        ["published_at", "id"],
        unique=False,
    )
    op.create_table(
        "pages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "slug",
            sa.Enum(
                "leadership",
                "history",
                "headquarters",
                "bylaws",
                "privacy",
                name="pageslug",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("body_html", sa.Text(), nullable=False),
        sa.Column("is_published", sa.Boolean(), nullable=False),
        sa.Column("image_id", sa.Uuid(), nullable=True),
        sa.Column("pdf_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["image_id"], ["content_files.id"], name=op.f("pages_image_id_fkey")
        ),
        sa.ForeignKeyConstraint(["pdf_id"], ["content_files.id"], name=op.f("pages_pdf_id_fkey")),
        sa.PrimaryKeyConstraint("id", name=op.f("pages_pkey")),
        sa.UniqueConstraint("slug", name=op.f("pages_slug_key")),
    )
    op.create_table(
        "tour_spaces",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=True),
        sa.Column("external_url", sa.Text(), nullable=True),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("is_published", sa.Boolean(), nullable=False),
        sa.Column("location_id", sa.Uuid(), nullable=True),
        sa.Column("panorama_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint(
            "(panorama_id IS NULL) <> (external_url IS NULL)",
            name=op.f("tour_spaces_one_source_check"),
        ),
        sa.ForeignKeyConstraint(
            ["location_id"],
            ["locations.id"],
            name=op.f("tour_spaces_location_id_fkey"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["panorama_id"], ["content_files.id"], name=op.f("tour_spaces_panorama_id_fkey")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("tour_spaces_pkey")),
    )
    op.create_table(
        "news_gallery_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("article_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("image_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["article_id"],
            ["news_articles.id"],
            name=op.f("news_gallery_entries_article_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["image_id"], ["content_files.id"], name=op.f("news_gallery_entries_image_id_fkey")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("news_gallery_entries_pkey")),
    )
    op.create_index(
        op.f("news_gallery_entries_article_id_index"),
        "news_gallery_entries",
        ["article_id"],
        unique=False,
    )
    op.execute("""
        INSERT INTO categories (id, created_at, kind, name, position)
        SELECT gen_random_uuid(), now(), * FROM (VALUES
            ('news', 'Comunicados', 1),
            ('news', 'Institucional', 2),
            ('news', 'Galeria de fotos', 3),
            ('news', 'Colônia de férias', 4),
            ('news', 'Clube', 5),
            ('news', 'Centro de lazer', 6),
            ('benefit', 'Saúde', 1),
            ('benefit', 'Educação', 2),
            ('benefit', 'Lazer', 3)
        ) AS initial_categories
    """)
    op.execute("""
        INSERT INTO pages (id, created_at, slug, body_html, is_published)
        SELECT gen_random_uuid(), now(), slug, '', true
        FROM unnest(ARRAY['leadership', 'history', 'headquarters', 'bylaws', 'privacy']) AS slug
    """)
