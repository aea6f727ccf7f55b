import { string } from 'yup';

const TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d+)?(Z|[+-]\d\d:\d\d)$/;
const DATE_PATTERN = /^\d{4}-\d\d-\d\d$/;

function createTimeSchema(pattern) {
  return string()
    .required()
    .test(
      'time',
      '${path} is not an ISO 8601 value: ${value}',
      (value) => pattern.test(value) && !Number.isNaN(Date.parse(value)),
    );
}

export const requiredText = string().required();
export const timestamp = createTimeSchema(TIMESTAMP_PATTERN);
export const date = createTimeSchema(DATE_PATTERN);
