"""Encryption and keyed hashes, with one key per purpose derived from SECRET_KEY."""

import hmac
from base64 import urlsafe_b64encode

from cryptography.fernet import Fernet

from stackhand.settings import get_settings


def derive_key(purpose: str) -> bytes:
    secret_key = get_settings().secret_key.get_secret_value()
    return hmac.digest(secret_key.encode(), purpose.encode(), "sha256")


def compute_keyed_hash(text: str) -> str:
    return hmac.digest(derive_key("hash"), text.encode(), "sha256").hex()


def encrypt_text(plaintext: str) -> str:
    return _create_cipher().encrypt(plaintext.encode()).decode()


def decrypt_text(ciphertext: str) -> str:
    return _create_cipher().decrypt(ciphertext).decode()


def _create_cipher() -> Fernet:
    return Fernet(urlsafe_b64encode(derive_key("encryption")))
