"""What a workshop typically charges and reports for each category."""

from collections.abc import Callable
from typing import NamedTuple

from PIL.ImageDraw import ImageDraw

from dev.api_client import ApiClient
from dev.sample_photos import draw_battery, draw_oil_canister, draw_wheel, render_photo


class SampleWork(NamedTuple):
    parts_cents: int
    labour_cents: int
    offer_note: str
    completion_note: str
    draw_subject: Callable[[ImageDraw], None] = draw_battery


DIAGNOSIS = SampleWork(
    0, 8900, "Call-out, diagnosis and roadside repair", "Found and fixed the fault."
)
WORK_BY_CATEGORY: dict[str | None, SampleWork] = {
    "battery": SampleWork(
        4000, 6000, "Jump start and new terminal", "Replaced the terminal. Battery tests fine."
    ),
    "flat_tyre": SampleWork(
        2500,
        6500,
        "Puncture repair on site",
        "Plugged the tyre and checked all pressures.",
        draw_wheel,
    ),
    "out_of_fuel": SampleWork(
        1900, 5000, "Ten litres, delivered", "Refuelled. The engine starts.", draw_oil_canister
    ),
    "oil_change": SampleWork(
        7400, 5500, "Long-life oil and filter", "Changed oil and filter.", draw_oil_canister
    ),
    "brakes": SampleWork(
        13000, 11000, "Pads on both axles", "Fitted new pads and took a test drive.", draw_wheel
    ),
    "tyres": SampleWork(
        0,
        6400,
        "Change and balance four wheels",
        "Changed and balanced all four wheels.",
        draw_wheel,
    ),
    "inspection": SampleWork(
        10900,
        18000,
        "Inspection to the maker's schedule",
        "Inspection done, no faults found.",
        draw_oil_canister,
    ),
}


def get_sample_work(category: str | None) -> SampleWork:
    return WORK_BY_CATEGORY.get(category, DIAGNOSIS)


def mark_job_done(workshop: ApiClient, job_id: str, category: str | None) -> None:
    work = get_sample_work(category)
    media_id = workshop.upload_file("result.jpg", render_photo(work.draw_subject))
    workshop.post(f"/jobs/{job_id}/mark-done", mediaIds=[media_id], note=work.completion_note)
