import { z } from 'zod';
import { newId } from '../../domain/ids';
import { listSince, statusFrom, type CloudFile, type CloudStore } from '../cloudStore';
import { callDrive, DRIVE_ADDRESS, type DriveAccess } from './driveApi';

const NOT_FOUND = 404;
/** Drive takes 5 MB in one request, and a character is at most three bytes. */
const MULTIPART_CHARACTERS = 1_600_000;
const JSON_TYPE = 'application/json; charset=UTF-8';

const fileSchema = z.object({ id: z.string() });
const pageSchema = z.object({
  nextPageToken: z.string().optional(),
  files: z.array(fileSchema.extend({ name: z.string() })),
});
const aboutSchema = z.object({ user: z.object({ permissionId: z.string() }) });

/** Google Drive's hidden folder for this app, over its REST API. */
export function createDriveStore(access: DriveAccess, address = DRIVE_ADDRESS): CloudStore {
  const files = `${address}/drive/v3/files`;
  const upload = `${address}/upload/drive/v3/files?fields=id&uploadType=`;
  /** Drive lets files share a name, as when an upload was repeated. */
  let idsByName = new Map<string, string[]>();
  let owner: { token: string; account: string } | undefined;
  const read = async (url: string): Promise<unknown> =>
    JSON.parse((await callDrive(access, url)).text);
  const fileUrl = (id: string): string => `${files}/${encodeURIComponent(id)}`;

  /** Asked once for each token, so that an idle poll is one request. */
  async function accounts(): Promise<string[]> {
    if (owner?.token !== (await access.token())) {
      const about = await read(`${address}/drive/v3/about?fields=user(permissionId)`);
      owner = { token: await access.token(), account: aboutSchema.parse(about).user.permissionId };
    }
    return owner ? [owner.account] : [];
  }

  async function listAll(): Promise<Map<string, string[]>> {
    const found = new Map<string, string[]>();
    const first = `${files}?spaces=appDataFolder&pageSize=1000&fields=nextPageToken,files(id,name)`;
    for (let url: string | undefined = first; url;) {
      const page = pageSchema.parse(await read(url));
      for (const { id, name } of page.files) found.set(name, [...(found.get(name) ?? []), id]);
      url = page.nextPageToken && `${first}&pageToken=${encodeURIComponent(page.nextPageToken)}`;
    }
    return found;
  }

  async function send({ name, text }: CloudFile): Promise<string> {
    const metadata = JSON.stringify({ name, parents: ['appDataFolder'] });
    const call = (method: string, url: string, type: string, body: string) =>
      callDrive(access, url, { method, headers: { 'Content-Type': type }, body });
    if (text.length > MULTIPART_CHARACTERS) {
      const { location } = await call('POST', `${upload}resumable`, JSON_TYPE, metadata);
      return (await call('PUT', location ?? '', JSON_TYPE, text)).text;
    }
    const boundary = newId();
    const parts = [metadata, text].map(
      part => `--${boundary}\r\nContent-Type: ${JSON_TYPE}\r\n\r\n${part}\r\n`,
    );
    const type = `multipart/related; boundary=${boundary}`;
    return (await call('POST', `${upload}multipart`, type, `${parts.join('')}--${boundary}--`))
      .text;
  }

  return {
    uploadDays: 0,
    status: () => statusFrom(accounts()),
    async list(since) {
      idsByName = await listAll();
      return listSince(since, idsByName.keys());
    },
    async put(file) {
      const { id } = fileSchema.parse(JSON.parse(await send(file)));
      idsByName.set(file.name, [...(idsByName.get(file.name) ?? []), id]);
    },
    async get(name) {
      for (const id of idsByName.get(name) ?? []) {
        const reply = await callDrive(access, `${fileUrl(id)}?alt=media`, {}, NOT_FOUND);
        if (reply.status !== NOT_FOUND) return reply.text;
      }
      return undefined;
    },
    async remove(name) {
      for (const id of idsByName.get(name) ?? []) {
        await callDrive(access, fileUrl(id), { method: 'DELETE' }, NOT_FOUND);
      }
    },
  };
}
