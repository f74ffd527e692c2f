/** "Galaxy A15" is recognizable alone. A one-word model, such as "A58", needs its brand. */
export function getDeviceName({ brand, model }) {
  return model.includes(' ') ? model : `${brand} ${model}`;
}
