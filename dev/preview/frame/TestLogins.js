import accounts from '../../accounts.json';
import {CopyButton} from './CopyButton';

export const TestLogins = () => (
  <section className="test-logins">
    <h2>Test logins</h2>
    <ul>
      {accounts.map(({phone, role, name, description}) => (
        <li key={phone} className="row">
          <div>
            <bdi>{name}</bdi> <span className="role">{role}</span>
            <p>{description}</p>
          </div>
          <span>{phone}</span>
          <CopyButton text={phone} />
        </li>
      ))}
    </ul>
    <p>Any other mobile number starts a new account.</p>
  </section>
);
