from jinja2 import meta

from pannio.core.i18n import Language, load_translations, template_environment


def find_variables(template):
    return frozenset(meta.find_undeclared_variables(template_environment.parse(template)))


def test_every_text_has_all_languages():
    incomplete_keys = [
        key for key, texts in load_translations().items() if set(texts) != set(Language)
    ]

    assert incomplete_keys == []


def test_all_languages_use_the_same_parameters():
    inconsistent_keys = [
        key
        for key, texts in load_translations().items()
        if len({find_variables(text) for text in texts.values()}) > 1
    ]

    assert inconsistent_keys == []
