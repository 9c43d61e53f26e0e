export const Section = ({ title, children }) => (
  <section>
    <h2>{title}</h2>
    {children}
  </section>
);

/** `options` is a list of `[value, label]` pairs. */
export const Choice = ({ label, options, value, onChange }) => (
  <div className="row" role="group" aria-label={label}>
    <span>{label}</span>
    <div className="segments">
      {options.map(([optionValue, optionLabel]) => (
        <button
          key={optionLabel}
          type="button"
          aria-pressed={optionValue === value}
          onClick={() => onChange(optionValue)}
        >
          {optionLabel}
        </button>
      ))}
    </div>
  </div>
);

export const Field = ({ label, children }) => (
  <label className="row">
    <span>{label}</span>
    {children}
  </label>
);
