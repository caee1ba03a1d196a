import {useEffect, useState} from 'react';
import {API_URL} from '../apiUrl';
import {CopyButton} from './CopyButton';

const POLL_INTERVAL_MS = 1500;
const NO_CODE_STATUS = {message: 'Enter a phone number in the app. Its code appears here.'};

const fetchCodeStatus = async () => {
  try {
    const response = await fetch(`${API_URL}/dev/latest-code`);
    const body = await response.json();
    return body?.code ? {code: body.code, message: `For ${body.phone}`} : NO_CODE_STATUS;
  } catch (error) {
    return {message: `The API at ${API_URL} is unreachable: ${error.message}`};
  }
};

export const LatestCode = () => {
  const [{code, message}, setStatus] = useState(NO_CODE_STATUS);

  useEffect(() => {
    const pollTimer = setInterval(() => fetchCodeStatus().then(setStatus), POLL_INTERVAL_MS);
    return () => clearInterval(pollTimer);
  }, []);

  return (
    <section>
      <h2>Latest sign-in code</h2>
      <div className="row latest-code">
        {code && <output>{code}</output>}
        <p>{message}</p>
        {code && <CopyButton text={code} />}
      </div>
    </section>
  );
};
