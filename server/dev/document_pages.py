"""Draws A4 pages that look like official paperwork and are marked as samples."""

from dataclasses import dataclass
from functools import cache
from pathlib import Path
from textwrap import fill

from PIL import Image, ImageDraw, ImageFont

# Pillow's built-in font has no umlauts.
FONT_DIRECTORY = Path(__file__).parent / "fonts"
PAGE_DPI = 100
PAGE_WIDTH, PAGE_HEIGHT = 827, 1169
MARGIN = 72
PAPER_COLOUR = "#FFFEFA"
TEXT_COLOUR = "#1D2129"
LABEL_COLOUR = "#626A78"
RULE_COLOUR = "#C5CAD3"


@dataclass(frozen=True)
class PageContent:
    issuer: str
    heading: str
    subheading: str
    fields: dict[str, str]
    paragraph: str
    accent_colour: str


@cache
def load_font(size: int, *, is_bold: bool = False) -> ImageFont.FreeTypeFont:
    file_name = "DMSans_700Bold.ttf" if is_bold else "DMSans_400Regular.ttf"
    return ImageFont.truetype(FONT_DIRECTORY / file_name, size)


def load_fitting_font(text: str, max_size: int) -> ImageFont.FreeTypeFont:
    """Return the largest bold font, up to `max_size`, in which `text` fits between the margins."""
    scale = (PAGE_WIDTH - 2 * MARGIN - 40) / max(
        load_font(max_size, is_bold=True).getlength(text), 1
    )
    return load_font(int(max_size * min(scale, 1)), is_bold=True)


def draw_form_page(content: PageContent) -> Image.Image:
    page = Image.new("RGB", (PAGE_WIDTH, PAGE_HEIGHT), PAPER_COLOUR)
    draw = ImageDraw.Draw(page)
    draw.rectangle((0, 0, PAGE_WIDTH, 96), content.accent_colour)
    draw.text((MARGIN, 48), content.issuer, PAPER_COLOUR, load_font(26, is_bold=True), "lm")
    draw.text((MARGIN, 132), content.heading, TEXT_COLOUR, load_font(46, is_bold=True))
    draw.text((MARGIN, 196), content.subheading, LABEL_COLOUR, load_font(21))
    top = 252
    for label, value in content.fields.items():
        draw.rectangle((MARGIN, top, PAGE_WIDTH - MARGIN, top + 84), outline=RULE_COLOUR)
        draw.text((MARGIN + 18, top + 12), label, LABEL_COLOUR, load_font(17))
        draw.text((MARGIN + 18, top + 38), value, TEXT_COLOUR, load_fitting_font(value, 26))
        top += 84
    draw.text(
        (MARGIN, top + 32), fill(content.paragraph, 70), TEXT_COLOUR, load_font(19), spacing=10
    )
    draw_seal_and_watermark(page, content)
    return page


def draw_diploma_page(content: PageContent) -> Image.Image:
    page = Image.new("RGB", (PAGE_WIDTH, PAGE_HEIGHT), "#FBF5E4")
    draw = ImageDraw.Draw(page)
    centre = PAGE_WIDTH // 2
    for inset, width in ((26, 8), (42, 2)):
        frame = (inset, inset, PAGE_WIDTH - inset, PAGE_HEIGHT - inset)
        draw.rectangle(frame, outline=content.accent_colour, width=width)
    heading_font = load_font(78, is_bold=True)
    draw.text((centre, 110), content.issuer, LABEL_COLOUR, load_font(26), "mm")
    draw.text((centre, 200), content.heading, content.accent_colour, heading_font, "mm")
    draw.text((centre, 272), content.subheading, TEXT_COLOUR, load_font(25), "mm")
    top = 360
    for label, value in content.fields.items():
        draw.text((centre, top), label, LABEL_COLOUR, load_font(21), "mm")
        draw.text((centre, top + 48), value, TEXT_COLOUR, load_fitting_font(value, 44), "mm")
        top += 140
    paragraph = fill(content.paragraph, 52)
    draw.text((centre, top), paragraph, TEXT_COLOUR, load_font(22), "ma", 12, "center")
    draw_seal_and_watermark(page, content)
    return page


def draw_seal_and_watermark(page: Image.Image, content: PageContent) -> None:
    draw = ImageDraw.Draw(page)
    seal_centre = (PAGE_WIDTH - MARGIN - 90, 980)
    draw.circle(seal_centre, 74, outline=content.accent_colour, width=4)
    draw.circle(seal_centre, 62, outline=content.accent_colour)
    draw.text(seal_centre, "MUSTER", content.accent_colour, load_font(24, is_bold=True), "mm")
    draw.line((MARGIN + 18, 1010, 420, 1010), TEXT_COLOUR)
    draw.text((MARGIN + 18, 1020), content.issuer, LABEL_COLOUR, load_font(17))
    disclaimer = "Muster ohne Rechtsgültigkeit. Alle Angaben sind frei erfunden."
    draw.text((PAGE_WIDTH // 2, 1096), disclaimer, LABEL_COLOUR, load_font(15), "mm")

    mask = Image.new("L", page.size)
    watermark_centre = (PAGE_WIDTH // 2, PAGE_HEIGHT // 2)
    ImageDraw.Draw(mask).text(watermark_centre, "MUSTER", 30, load_font(200, is_bold=True), "mm")
    page.paste("#B72835", mask=mask.rotate(35))
