"""Drawings that take the place of a mechanic's photos."""

import math
from collections.abc import Callable
from functools import cache
from io import BytesIO

from PIL import Image, ImageOps
from PIL.ImageDraw import ImageDraw

CANVAS_SIZE = (1600, 1200)
CENTRE = (800, 600)


def draw_battery(canvas: ImageDraw) -> None:
    for x, colour in [(530, "#C93A3A"), (1070, "#14171F")]:
        canvas.line([(x, 330), (x, 0)], fill=colour, width=36)
        canvas.rounded_rectangle((x - 70, 280, x + 70, 400), 24, fill=colour)
    canvas.rounded_rectangle((380, 420, 1220, 960), 40, fill="#232838")
    canvas.rounded_rectangle((350, 380, 1250, 500), 30, fill="#2F364B")
    canvas.rounded_rectangle((480, 580, 1120, 880), 24, fill="#EEF1F7")
    bolt = [(830, 610), (720, 750), (790, 750), (765, 850), (885, 705), (810, 705)]
    canvas.polygon(bolt, fill="#E3A008")


def draw_wheel(canvas: ImageDraw) -> None:
    for radius, colour in [(500, "#181B24"), (360, "#D5DAE4"), (330, "#2A2F3D"), (240, "#7C869E")]:
        canvas.circle(CENTRE, radius, fill=colour)
    for index in range(5):
        angle = math.tau * index / 5
        tip = (CENTRE[0] + 340 * math.sin(angle), CENTRE[1] - 340 * math.cos(angle))
        canvas.line([CENTRE, tip], fill="#D5DAE4", width=84)
    canvas.circle(CENTRE, 105, fill="#D5DAE4")
    canvas.circle(CENTRE, 45, fill="#2A2F3D")


def draw_oil_canister(canvas: ImageDraw) -> None:
    canvas.rounded_rectangle((590, 170, 770, 300), 20, fill="#C93A3A")
    canvas.polygon([(540, 280), (820, 280), (1080, 500), (1080, 1020), (540, 1020)], fill="#E3A008")
    canvas.rounded_rectangle((610, 580, 1010, 940), 24, fill="#EEF1F7")
    canvas.polygon([(810, 630), (738, 765), (882, 765)], fill="#232838")
    canvas.circle((810, 800), 80, fill="#232838")


@cache
def render_photo(draw_subject: Callable[[ImageDraw], None]) -> bytes:
    gradient = Image.linear_gradient("L").resize(CANVAS_SIZE)
    image = ImageOps.colorize(gradient, "#8793AD", "#414A63")
    draw_subject(ImageDraw(image))
    buffer = BytesIO()
    # Drawing at double size and reducing smooths the edges.
    image.reduce(2).save(buffer, "JPEG")
    return buffer.getvalue()
