"""The card's QR payload: `registrationNumber|cardExpiry|signature`."""

import base64
from dataclasses import dataclass
from datetime import date
from functools import cache

from nacl.exceptions import BadSignatureError
from nacl.signing import SigningKey

from balcao.core.settings import Settings


@dataclass(frozen=True)
class SignedCard:
    registration_number: str
    card_expiry: date


@cache
def load_signing_key(hexadecimal_seed: str) -> SigningKey:
    return SigningKey(bytes.fromhex(hexadecimal_seed))


def get_signing_key(settings: Settings) -> SigningKey:
    return load_signing_key(settings.card_signing_key.get_secret_value())


def create_qr_payload(settings: Settings, card: SignedCard) -> str:
    message = f"{card.registration_number}|{card.card_expiry.isoformat()}"
    signature = get_signing_key(settings).sign(message.encode()).signature
    return f"{message}|{base64.urlsafe_b64encode(signature).decode().rstrip('=')}"


def verify_qr_payload(settings: Settings, qr_payload: str) -> SignedCard | None:
    """Return the card that `qr_payload` describes, or `None` if the union did not sign it."""
    message, _, encoded_signature = qr_payload.rpartition("|")
    try:
        signature = base64.urlsafe_b64decode(f"{encoded_signature}==")
        get_signing_key(settings).verify_key.verify(message.encode(), signature)
    except (BadSignatureError, ValueError):
        return None
    registration_number, card_expiry = message.split("|")
    return SignedCard(registration_number, date.fromisoformat(card_expiry))
