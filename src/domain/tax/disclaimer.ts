export const NOT_ADVICE_NOTICE = 'This app keeps records. It is not tax, legal or financial advice.';

export const ESTIMATE_DISCLAIMER = `This is an estimate, for general information only. ${NOT_ADVICE_NOTICE}`;
