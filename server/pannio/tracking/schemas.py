from datetime import datetime
from uuid import UUID

from pydantic import Field

from pannio.core.schemas import ApiModel, Latitude, Longitude, Timestamp


class PingRequest(ApiModel):
    lat: Latitude
    lng: Longitude
    at: Timestamp = Field(description="Time of the measurement. Capped at the server's time.")


class TrackedJobs(ApiModel):
    job_ids: list[UUID] = Field(description="The `en_route` jobs that the caller is assigned to.")
    server_time: datetime
