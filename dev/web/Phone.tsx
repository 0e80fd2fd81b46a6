import { Banners, ScheduledNotifications } from './Notifications';
import { usePhoneState, type SystemSheet } from './phoneState';
import { readSwitch, setSwitch, SWITCHES, type SwitchName } from './switches';

const inWords = (name: string) => name.replace(/[A-Z]/g, letter => ` ${letter.toLowerCase()}`);

function Sheet({ title, text, image, link, onDone }: SystemSheet) {
  return (
    <div role="dialog" aria-label={title} className="system-sheet">
      <h2>{title}</h2>
      {text && <pre>{text}</pre>}
      {image && <img src={image} alt="Shared picture" />}
      {link && (
        <a href={link.url} download={link.download} target="_blank" rel="noreferrer">
          {link.download ?? link.url}
        </a>
      )}
      <button onClick={onDone}>Done</button>
    </div>
  );
}

/** The parts of a phone around the app: system sheets, the gallery, and switches for trying things. */
export function Phone({ hasFake }: { hasFake: boolean }) {
  const { sheet, gallery } = usePhoneState();
  const names = (Object.keys(SWITCHES) as SwitchName[]).filter(
    name => hasFake || !name.startsWith('fake'),
  );
  return (
    <>
      <Banners />
      {sheet && <Sheet {...sheet} />}
      <aside className="switches">
        <h2>This phone</h2>
        {names.map(name => (
          <label key={name}>
            {inWords(name)}
            <select
              defaultValue={readSwitch(name)}
              onChange={event => setSwitch(name, event.target.value)}
            >
              {SWITCHES[name].map(value => (
                <option key={value} value={value} label={inWords(value)} />
              ))}
            </select>
          </label>
        ))}
        <h2>Gallery</h2>
        <div id="gallery">
          {gallery.map((uri, index) => (
            <a key={index} href={uri} download="flyer.png">
              <img src={uri} alt="Saved picture" />
            </a>
          ))}
        </div>
        <ScheduledNotifications />
      </aside>
    </>
  );
}
