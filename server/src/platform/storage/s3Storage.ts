import {createReadStream} from 'node:fs';
import {stat} from 'node:fs/promises';
import type {Readable} from 'node:stream';
import {S3} from '@aws-sdk/client-s3';
import type {Settings} from '../settings';
import type {Storage} from './storage';

export function createS3Storage(settings: Settings): Storage {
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
    requestHandler: {connectionTimeout: 10_000, socketTimeout: 60_000},
  });

  return {
    async write(Key, sourcePath) {
      const {size} = await stat(sourcePath);
      await client.putObject({
        Bucket,
        Key,
        Body: createReadStream(sourcePath),
        ContentLength: size,
      });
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
