import {useState} from 'react';

export const CopyButton = ({text}) => {
  const [copiedText, setCopiedText] = useState(null);

  const copyText = async () => {
    await navigator.clipboard.writeText(text);
    setCopiedText(text);
  };

  return (
    <button aria-label={`Copy ${text}`} onClick={copyText} onBlur={() => setCopiedText(null)}>
      {copiedText === text ? 'Copied' : 'Copy'}
    </button>
  );
};
