import {readFile} from 'node:fs/promises';
import type {Readable} from 'node:stream';
import {S3, type S3ServiceException} from '@aws-sdk/client-s3';
import type {Settings} from '../settings';
import type {Storage} from './storage';

/** A download holds its connection until the client has read it, so 50 slow ones would use up the default. */
const AGENT_OPTIONS = {maxSockets: Infinity};

/** Rejects when the bucket does not exist or the credentials do not open it. */
export async function createS3Storage(settings: Settings): Promise<Storage> {
  const Bucket = settings.S3_BUCKET;
  const client = new S3({
    endpoint: settings.S3_ENDPOINT,
    region: settings.S3_REGION,
    forcePathStyle: settings.S3_PATH_STYLE,
    credentials: {
      accessKeyId: settings.S3_ACCESS_KEY_ID,
      secretAccessKey: settings.S3_SECRET_ACCESS_KEY,
    },
    // Many S3-compatible stores reject the SDK's default trailing checksums.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    requestHandler: {
      connectionTimeout: 10_000,
      socketTimeout: 60_000,
      httpAgent: AGENT_OPTIONS,
      httpsAgent: AGENT_OPTIONS,
    },
  });
  await client.headBucket({Bucket}).catch((cause: Error & Partial<S3ServiceException>) => {
    const reason = cause.$metadata?.httpStatusCode ?? cause.message;
    throw new Error(`S3_BUCKET ${Bucket} is not accessible: ${reason}`, {cause});
  });

  return {
    async write(Key, sourcePath) {
      // The SDK retries a failed request only when its body is not a stream.
      await client.putObject({Bucket, Key, Body: await readFile(sourcePath)});
    },
    async read(Key) {
      const {Body} = await client.getObject({Bucket, Key});
      return Body as Readable;
    },
    async remove(Key) {
      await client.deleteObject({Bucket, Key});
    },
  };
}
