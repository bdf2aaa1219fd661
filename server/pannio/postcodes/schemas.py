from pannio.core.schemas import ApiModel


class Postcode(ApiModel):
    postcode: str
    city: str
    lat: float
    lng: float
