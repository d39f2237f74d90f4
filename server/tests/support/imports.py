"""Drives the import wizard's routes, running each step's job in the test's process."""

from balcao.jobs.registry import JOB_KINDS_BY_NAME
from balcao.jobs.runner import run_next_job


class ImportDriver:
    def __init__(self, client, runtime):
        self.client = client
        self.runtime = runtime

    async def finish_step(self, response):
        assert response.is_success, response.text
        while await run_next_job(self.runtime, JOB_KINDS_BY_NAME):
            pass
        return (await self.client.get(f"/staff/imports/{response.json()['id']}")).json()

    async def upload(self, kind, content):
        files = {"file": ("dados.csv", content.encode() if isinstance(content, str) else content)}
        response = await self.client.post(f"/staff/import-kinds/{kind}/imports", files=files)
        return await self.finish_step(response)

    async def preview(self, kind, content, **parameters):
        uploaded = await self.upload(kind, content)
        body = {"mapping": uploaded["mapping"], "parameters": parameters}
        response = await self.client.post(f"/staff/imports/{uploaded['id']}/preview", json=body)
        return await self.finish_step(response)

    async def commit(self, kind, content, **parameters):
        previewed = await self.preview(kind, content, **parameters)
        response = await self.client.post(f"/staff/imports/{previewed['id']}/commit")
        return await self.finish_step(response)


def list_outcomes(file_import):
    return [row["outcome"] for row in file_import["sampleRows"]]


def list_causes(file_import):
    return [row["detail"] for row in file_import["sampleRows"] if row["outcome"] == "rejected"]
