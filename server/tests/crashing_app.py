"""The server, with workers that die of SIGKILL halfway through writing `CRASH_PDF`."""

import shutil
import signal

from app import main

CRASH_PDF = b"%PDF-1.7\nkills the worker that writes it\n%%EOF\n"


def copy_or_crash(source, destination, _buffer_bytes):
    content = source.read()
    if content == CRASH_PDF:
        destination.write(content[: len(content) // 2])
        destination.flush()
        signal.raise_signal(signal.SIGKILL)
    destination.write(content)


def create_app():
    shutil.copyfileobj = copy_or_crash
    return main.create_app()
