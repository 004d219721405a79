import {defineAreaTexts} from '../i18n/areaTexts';

export const apiTexts = defineAreaTexts({
  errors: {
    malformed_request: {status: 400, en: 'The request could not be read.', zh: '无法读取该请求。'},
    unauthenticated: {status: 401, en: 'Please sign in again.', zh: '请重新登录。'},
    forbidden: {
      status: 403,
      en: 'Your account is not allowed to do this.',
      zh: '您的账号没有此操作的权限。',
    },
    not_found: {status: 404, en: 'This is no longer available.', zh: '该内容不存在或已不可用。'},
    idempotency_key_reused: {
      status: 409,
      en: 'This was already sent with different values.',
      zh: '该请求已提交过，且内容不同。',
    },
    payload_too_large: {
      status: 413,
      en: 'This is too much to send at once.',
      zh: '一次发送的内容过多。',
    },
    validation_failed: {status: 422, en: 'Check the marked fields.', zh: '请检查标出的内容。'},
    rate_limited: {
      status: 429,
      en: 'Too many tries. Try again in {{minutes}} min.',
      zh: '操作过于频繁，请 {{minutes}} 分钟后再试。',
    },
    internal_error: {
      status: 500,
      en: 'Something went wrong on our side. Try again.',
      zh: '系统出错了，请重试。',
    },
    server_unreachable: {
      status: 503,
      en: 'Seamlane cannot be reached. Check your connection and try again.',
      zh: '无法连接 Seamlane，请检查网络后重试。',
    },
  },
});
