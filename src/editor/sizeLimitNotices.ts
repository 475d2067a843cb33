const title = 'File too large to edit (max 2 MB)';

export const FILE_TOO_LARGE_NOTICE = {
  title,
  message:
    'The file was not changed. Split it into smaller files, or edit it on a computer.',
};

export const EDIT_TOO_LARGE_NOTICE = {
  title,
  message:
    'This change would take the file over the limit, so your text was left as it is.',
};
