"""Identifies a caller who is not signed in, for rate limits."""

from datetime import timedelta
from ipaddress import IPv6Address, IPv6Network
from typing import Annotated

from fastapi import Depends, Request

from pannio.core.rate_limits import RateLimit

# One subscriber controls a whole IPv6 prefix of this length.
IPV6_PREFIX_LENGTH = 64
# Thousands of phones can share the address of a carrier's NAT.
NETWORK_RATE_LIMIT = RateLimit("sign_in_network", max_hits=600, window=timedelta(minutes=5))


async def get_client_network(request: Request) -> str:
    host = request.client.host if request.client else ""
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    return str(address.ipv4_mapped or IPv6Network((address, IPV6_PREFIX_LENGTH), strict=False))


ClientNetwork = Annotated[str, Depends(get_client_network)]
