"""Reads the XML parts of an XLSX archive: the sheet list, the styles and the string table.

`openpyxl.load_workbook` builds an object for every string, and parses a worksheet that declares
no dimensions twice, which made it take longer than the rest of an import.
"""

import posixpath
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import datetime
from typing import NamedTuple
from xml.etree.ElementTree import Element, TreeBuilder, XMLParser
from zipfile import ZipFile

from defusedxml import ElementTree as SafeElementTree
from openpyxl.styles.numbers import BUILTIN_FORMATS, is_date_format
from openpyxl.utils.datetime import MAC_EPOCH, WINDOWS_EPOCH
from openpyxl.utils.escape import unescape

NAMESPACE = "{http://schemas.openxmlformats.org/spreadsheetml/2006/main}"
RELATIONSHIP_ID = "{http://schemas.openxmlformats.org/officeDocument/2006/relationships}id"
CHUNK_BYTES = 32 * 1024
TEXT_TAG = f"{NAMESPACE}t"
TEXT_RUN_TAG = f"{NAMESPACE}r"


class Relationship(NamedTuple):
    kind: str
    part_name: str


@dataclass(frozen=True)
class Workbook:
    archive: ZipFile
    worksheet_parts: dict[str, str]
    """The part name of each visible worksheet, by its title."""
    shared_strings: list[str]
    date_style_ids: set[str]
    epoch: datetime


def read_workbook(archive: ZipFile) -> Workbook:
    [part_name] = find_parts(read_relationships(archive, ""), "officeDocument")
    relationships = read_relationships(archive, part_name)
    root = parse_part(archive, part_name)
    properties = root.find(f"{NAMESPACE}workbookPr")
    starts_in_1904 = properties is not None and properties.get("date1904") in ("1", "true")
    return Workbook(
        archive=archive,
        worksheet_parts=find_visible_worksheets(root, relationships),
        shared_strings=[
            get_string_text(item)
            for name in find_parts(relationships, "sharedStrings")[:1]
            for item in stream_children(archive, name, "*")
        ],
        date_style_ids={
            style_id
            for name in find_parts(relationships, "styles")[:1]
            for style_id in find_date_style_ids(parse_part(archive, name))
        },
        epoch=MAC_EPOCH if starts_in_1904 else WINDOWS_EPOCH,
    )


def read_relationships(archive: ZipFile, part_name: str) -> dict[str, Relationship]:
    """Return the links from `part_name`, by id, to the parts that the archive holds."""
    directory, file_name = posixpath.split(part_name)
    stored_names = set(archive.namelist())
    relationships = {}
    for link in parse_part(archive, posixpath.join(directory, "_rels", f"{file_name}.rels")):
        target = posixpath.normpath(posixpath.join(directory, link.attrib["Target"])).lstrip("/")
        if target in stored_names:
            kind = posixpath.basename(link.attrib["Type"])
            relationships[link.attrib["Id"]] = Relationship(kind, target)
    return relationships


def find_parts(relationships: dict[str, Relationship], kind: str) -> list[str]:
    return [link.part_name for link in relationships.values() if link.kind == kind]


def find_visible_worksheets(
    root: Element, relationships: dict[str, Relationship]
) -> dict[str, str]:
    part_names = {}
    for sheet in root.iter(f"{NAMESPACE}sheet"):
        link = relationships.get(sheet.get(RELATIONSHIP_ID, ""))
        if link and link.kind == "worksheet" and sheet.get("state", "visible") == "visible":
            part_names[sheet.attrib["name"]] = link.part_name
    return part_names


def find_date_style_ids(styles: Element) -> set[str]:
    """A date cell is a number whose style has a date format."""
    format_codes = BUILTIN_FORMATS | {
        int(number_format.attrib["numFmtId"]): number_format.get("formatCode")
        for number_format in styles.iterfind(f"{NAMESPACE}numFmts/{NAMESPACE}numFmt")
    }
    return {
        str(index)
        for index, style in enumerate(styles.iterfind(f"{NAMESPACE}cellXfs/{NAMESPACE}xf"))
        if is_date_format(format_codes.get(int(style.get("numFmtId", 0))))
    }


def get_string_text(string: Element) -> str:
    """Return a string's plain text or, if it is formatted in runs, the text of all of them."""
    text = string.findtext(TEXT_TAG) or "".join(
        run.findtext(TEXT_TAG, "") for run in string.findall(TEXT_RUN_TAG)
    )
    return unescape(text) if "_x" in text else text


def parse_part(archive: ZipFile, part_name: str) -> Element:
    root: Element = SafeElementTree.fromstring(archive.read(part_name), forbid_dtd=True)
    return root


def stream_children(archive: ZipFile, part_name: str, parent_path: str) -> Iterator[Element]:
    """Yield the children of a large part's element at `parent_path`, keeping none of them.

    Unlike `iterparse`, this runs no Python for the elements inside those children.
    """
    builder = TreeBuilder()
    # The part's root becomes a child of this element, which exposes the tree as it grows.
    document = builder.start("document", {})
    parser = XMLParser(target=builder)
    with archive.open(part_name) as part:
        # defusedxml parses in Python, so it only checks that no DTD precedes the root element.
        next(SafeElementTree.iterparse(part, events=("start",), forbid_dtd=True))
        part.seek(0)
        while chunk := part.read(CHUNK_BYTES):
            parser.feed(chunk)
            if (parent := document.find(parent_path)) is not None:
                # The last child can continue in the next chunk.
                yield from parent[:-1]
                del parent[:-1]
    parser.close()
    yield from document.iterfind(f"{parent_path}/*")
