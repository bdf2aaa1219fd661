from pydantic import Field

from pannio.core.schemas import ApiModel, Latitude, Longitude, Timestamp


class PingRequest(ApiModel):
    lat: Latitude
    lng: Longitude
    at: Timestamp = Field(description="Time of the measurement. Capped at the server's time.")
