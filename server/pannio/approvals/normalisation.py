"""Spelling-independent forms of names and addresses, for search and the duplicate check."""

import re
import unicodedata

# Unicode has no decomposition for these Turkish and Polish letters.
BASE_LETTERS = str.maketrans("ıł", "il")
TRANSCRIBED_UMLAUT_PATTERN = re.compile(r"(?<=[aou])e")
STREET_SUFFIX_PATTERN = re.compile(r"strasse\b")
WORD_PATTERN = re.compile(r"[^\W_]+")
# Decomposition can lengthen a text beyond PostgreSQL's limits for lexemes and index keys.
MAX_NORMALISED_LENGTH = 500
LEGAL_FORM_WORDS = {"ag", "co", "gbr", "gmbh", "haftungsbeschrankt", "kg", "ohg", "ug", "und"}


def split_normalised_words(text: str) -> list[str]:
    """Split `text` so that "Müller", "MUELLER" and "Muller" give the same word."""
    decomposed_text = unicodedata.normalize("NFKD", text).casefold().translate(BASE_LETTERS)
    base_text = "".join(char for char in decomposed_text if not unicodedata.combining(char))
    abbreviated_text = STREET_SUFFIX_PATTERN.sub("str", base_text[:MAX_NORMALISED_LENGTH])
    return WORD_PATTERN.findall(TRANSCRIBED_UMLAUT_PATTERN.sub("", abbreviated_text))


def build_name_key(name: str) -> str:
    return "".join(word for word in split_normalised_words(name) if word not in LEGAL_FORM_WORDS)


def build_address_key(address: str, postcode: str) -> str:
    return postcode + "".join(split_normalised_words(address))
