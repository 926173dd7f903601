import io
import os

from app.storage.staging import prepare_staging_directory, stage_file
from tests.utils import PDF


def test_startup_deletes_an_old_staged_file(tmp_path):
    prepare_staging_directory(tmp_path)
    with stage_file(tmp_path, io.BytesIO(PDF)) as staged_path:
        os.utime(staged_path, (0, 0))

    prepare_staging_directory(tmp_path)

    assert not staged_path.exists()


def test_startup_keeps_the_staged_file_of_a_running_upload(tmp_path):
    prepare_staging_directory(tmp_path)
    with stage_file(tmp_path, io.BytesIO(PDF)) as staged_path:
        prepare_staging_directory(tmp_path)

        assert staged_path.read_bytes() == PDF
