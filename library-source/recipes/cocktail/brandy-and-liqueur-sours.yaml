- id: sidecar
  name: Sidecar
  sourceId: iba
  tags: [Sour, Classic, Citrus]
  glass: Coupe
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: cognac, amount: 50, unit: ml }
    - { name: triple sec, amount: 20, unit: ml }
    - { name: lemon juice, amount: 20, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: sugar, unit: to_taste, note: For the rim, isOptional: true }
    - { name: orange, amount: 1, unit: piece, note: 'Twist, to garnish', isOptional: true }
  steps:
    - For a sweeter sip, dab a little lemon juice around the outside edge of a cold coupe and roll it in sugar.
    - Shake the cognac, triple sec and lemon juice with ice for 12 seconds.
    - Fine-strain into the center of the glass, keeping the rim dry, and add the orange twist.
  servingTip: Warm cheese puffs are the right thing to pass with it before a winter dinner.
  info: London and Paris both claim this dry, warming sour from the years just after World War I. A VSOP cognac has enough oak and fruit to show through the lemon, and anything older is wasted.
  illustrationSpec:
    colors: ['#F5C469', '#DE9530']
    texture: cloudy
    rim: sugar
    garnishes: [orange-twist]

- id: brandy-crusta
  name: Brandy Crusta
  sourceId: iba
  tags: [Sour, Classic, Spirit-forward]
  glass: Nick and Nora
  servings: 1
  prepMinutes: 20
  ingredients:
    - { name: brandy, amount: 52.5, unit: ml }
    - { name: maraschino liqueur, amount: 7.5, unit: ml }
    - { name: lemon juice, amount: 15, unit: ml }
    - { name: orange curaçao, amount: 1, unit: tsp }
    - { name: simple syrup, amount: 1, unit: tsp }
    - { name: aromatic bitters, amount: 2, unit: dash }
    - { name: sugar, unit: to_taste, note: For the crust }
    - { name: lemon, amount: 1, unit: piece, note: 'Long, wide peel' }
    - { name: ice, unit: to_taste }
  steps:
    - Pare the lemon peel in one wide, unbroken ribbon around the middle of the fruit.
    - Rub the cut fruit in a deep band around the rim of a narrow stemmed glass, coat it in sugar and let it harden for 15 minutes.
    - Coil the peel inside the mouth of the glass like a collar.
    - Stir the brandy, maraschino liqueur, lemon juice, curaçao, simple syrup and bitters with ice for 25 seconds.
    - Strain through the middle of the collar.
  servingTip: Turn the glass as you drink, so that each sip crosses a fresh patch of sugar and peel.
  info: Joseph Santini invented the Crusta in New Orleans in the mid-1800s, when citrus juice in a cocktail was a novelty. The dried sugar crust gives it its name, so prepare the glasses well before guests arrive.
  illustrationSpec:
    colors: ['#EDB25C', '#CF7F2A']
    texture: cloudy
    rim: sugar
    garnishes: [lemon-twist]

- id: pisco-sour
  name: Pisco Sour
  sourceId: iba
  tags: [Sour, Classic, Citrus, Regional]
  glass: Coupe
  servings: 1
  prepMinutes: 6
  ingredients:
    - { name: pisco, amount: 60, unit: ml }
    - { name: lemon juice, amount: 30, unit: ml, note: Or lime juice }
    - { name: egg white, amount: 30, unit: ml }
    - { name: simple syrup, amount: 20, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: aromatic bitters, amount: 1, unit: dash, note: For the foam, isOptional: true }
  steps:
    - Shake the pisco, lemon juice, egg white and simple syrup on their own for 20 seconds, until thick and white.
    - Add ice and shake as hard as you can for 15 seconds.
    - Strain into a large chilled coupe and wait 30 seconds for the foam to firm up.
    - Dot the bitters on top, drop by drop.
  servingTip: Drink it before ceviche, with a dish of toasted corn on the table.
  info: Peru and Chile both call it their national drink, and the egg white and bitters mark the Peruvian style. In Lima it is made with small, sharp limes, which Key limes resemble. The egg is raw, so use pasteurized whites if in doubt.
  illustrationSpec:
    colors: ['#F8F5D2', '#E9E5A2']
    texture: cloudy
    topping: foam
    dusting: bitters

- id: ve-n-to
  name: Ve.n.to
  aliases: [Vento Cocktail]
  sourceId: iba
  tags: [Sour, Modern classic, Floral]
  glass: Rocks
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: grappa, amount: 45, unit: ml, note: Smooth and unaged }
    - { name: chamomile cordial, amount: 15, unit: ml }
    - { name: honey syrup, amount: 15, unit: ml }
    - { name: lemon juice, amount: 22.5, unit: ml }
    - { name: egg white, amount: 10, unit: ml, note: For foam, isOptional: true }
    - { name: ice, unit: to_taste }
    - { name: lemon, amount: 1, unit: piece, note: 'Twist, to garnish', isOptional: true }
    - { name: green grapes, amount: 3, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Put the grappa, chamomile cordial, honey syrup, lemon juice and egg white in a shaker and shake for 10 seconds to froth them.
    - Add ice and shake for 12 seconds more.
    - Strain into a rocks glass over fresh ice, then garnish with the lemon twist and a skewer of grapes.
  servingTip: Bring it out at the end of an Italian meal with dry almond cookies.
  info: The name nods to the Veneto and Trentino, grappa country in Italy's northeast. Honey and chamomile draw out the spirit's hay and flower notes, especially in a Moscato grappa. Omit the egg white if you would rather not drink it raw.
  illustrationSpec:
    colors: ['#FBF0B8', '#F0D878']
    texture: cloudy
    ice: cubed
    topping: foam
    garnishes: [green-grape, lemon-twist]

- id: amaretto-sour
  name: Amaretto Sour
  sourceId: traditional
  tags: [Sour, Nutty, Sweet, Classic]
  glass: Rocks
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: amaretto, amount: 45, unit: ml }
    - { name: lemon juice, amount: 30, unit: ml }
    - { name: bourbon, amount: 22.5, unit: ml, note: The strongest you have }
    - { name: simple syrup, amount: 1, unit: tsp }
    - { name: egg white, amount: 15, unit: ml, note: For foam, isOptional: true }
    - { name: ice, unit: to_taste }
    - { name: maraschino cherries, amount: 2, unit: piece, note: To garnish, isOptional: true }
    - { name: lemon, amount: 1, unit: piece, note: 'Twist, to garnish', isOptional: true }
  steps:
    - Shake the amaretto, lemon juice, bourbon, simple syrup and egg white without ice for 15 seconds to start the foam.
    - Fill the shaker with ice and shake for 12 seconds more, until the foam is fine and glossy.
    - Strain over new ice in a rocks glass, coaxing out the last of the foam.
    - Finish with the cherries and the lemon twist.
  servingTip: It can stand in for dessert, with a square of dark chocolate alongside.
  info: Amaretto alone makes a sticky sour, so this follows Portland bartender Jeffrey Morgenthaler in backing it with strong bourbon. Aquafaba foams just as well for anyone who avoids raw egg.
  illustrationSpec:
    colors: ['#EFC27E', '#D6913F']
    texture: cloudy
    ice: cubed
    topping: foam
    garnishes: [cherry, lemon-twist]

- id: midori-sour
  name: Midori Sour
  aliases: [Melon Sour]
  sourceId: traditional
  tags: [Sour, Fruity, Sparkling]
  glass: Highball
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: melon liqueur, amount: 45, unit: ml }
    - { name: vodka, amount: 22.5, unit: ml }
    - { name: lemon juice, amount: 15, unit: ml }
    - { name: lime juice, amount: 15, unit: ml }
    - { name: soda water, amount: 60, unit: ml, note: Chilled }
    - { name: ice, unit: to_taste }
    - { name: lemon, amount: 1, unit: slice, note: 'Wheel, to garnish', isOptional: true }
    - { name: maraschino cherry, amount: 1, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Pour the melon liqueur, vodka, lemon juice and lime juice into a highball glass full of ice.
    - Stir for 10 seconds, until the heavy liqueur no longer pools at the bottom.
    - Top with the soda water and garnish with the lemon wheel and cherry.
  servingTip: The glowing green makes it an easy choice for a Halloween party, in the clearest glasses you own.
  info: Midori is Japanese for green, and the liqueur tastes like honeydew candy. It has all the sugar the drink needs, so fresh citrus and soda replace the sour mix of the 1980s version.
  illustrationSpec:
    colors: ['#B8EC6A', '#5CC93A']
    texture: cloudy
    ice: cubed
    garnishes: [lemon-wheel, cherry]
    effects: [bubbles, straw]

- id: jack-rose
  name: Jack Rose
  sourceId: traditional
  tags: [Sour, Classic, Fruity, Fall]
  glass: Coupe
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: applejack, amount: 60, unit: ml }
    - { name: grenadine, amount: 15, unit: ml }
    - { name: lemon juice, amount: 22.5, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: apple, amount: 1, unit: slice, note: To garnish, isOptional: true }
  steps:
    - Dip the apple slice in the lemon juice so that it stays white, and set it aside.
    - Shake the applejack, grenadine and lemon juice with ice for 12 seconds, until deep rose and frothy.
    - Fine-strain into a chilled coupe and slide the apple onto the rim.
  servingTip: Greet Thanksgiving guests with it, as it is tart enough not to spoil the meal.
  info: Jake Barnes drinks one while waiting in a Paris hotel bar in The Sun Also Rises. Grenadine is the only sweetener, so use one made from pomegranate juice, and a straight apple brandy for the most fruit.
  illustrationSpec:
    colors: ['#F0817A', '#D23C4B']
    texture: cloudy
    garnishes: [apple]

- id: champs-elysees
  name: Champs-Élysées
  sourceId: traditional
  tags: [Sour, Classic, Herbal]
  glass: Nick and Nora
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: cognac, amount: 45, unit: ml }
    - { name: green Chartreuse, amount: 15, unit: ml }
    - { name: lemon juice, amount: 22.5, unit: ml }
    - { name: simple syrup, amount: 7.5, unit: ml }
    - { name: Angostura bitters, amount: 1, unit: dash }
    - { name: ice, unit: to_taste }
    - { name: lemon, amount: 1, unit: piece, note: 'Twist, to garnish', isOptional: true }
  steps:
    - Put the lemon juice, simple syrup and bitters in a shaker first, so that a slip wastes none of the costly bottles.
    - Add the cognac, Chartreuse and ice, and shake for 15 seconds.
    - Fine-strain into a chilled Nick and Nora glass and scent it with the lemon twist.
  servingTip: A wedge of Comté or another nutty mountain cheese suits its alpine herbs.
  info: Think of a Sidecar with herbs where the orange would be. The 1920s recipe does not say which Chartreuse to use; green is piney and bracing, while yellow is honeyed and needs less syrup.
  illustrationSpec:
    colors: ['#EBD078', '#C9A23E']
    texture: cloudy
    garnishes: [lemon-twist]

- id: pisco-punch
  name: Pisco Punch
  sourceId: traditional
  tags: [Sour, Classic, Tropical, Punch]
  glass: Wine glass
  servings: 1
  prepMinutes: 20
  ingredients:
    - { name: pisco, amount: 60, unit: ml }
    - { name: pineapple, amount: 50, unit: g, note: 'Ripe chunks, plus a wedge to garnish' }
    - { name: lemon juice, amount: 22.5, unit: ml }
    - { name: simple syrup, amount: 22.5, unit: ml }
    - { name: ice, unit: to_taste }
  steps:
    - Crush the pineapple chunks into the simple syrup in a shaker and leave them for 15 minutes to flavor it.
    - Add the pisco, lemon juice and ice, and shake for 12 seconds.
    - Fine-strain into a small wine glass over fresh ice, pressing lightly on the fruit.
    - Fix the pineapple wedge to the rim.
  servingTip: For a party, soak the pineapple in the syrup overnight and put a steeped chunk in every glass.
  info: Duncan Nicol made this the signature of San Francisco's Bank Exchange saloon and kept his recipe secret. Reconstructions use pineapple gum syrup, which this quick infusion imitates. A floral Italia pisco is especially good in it.
  illustrationSpec:
    colors: ['#FDF2B0', '#F6DA66']
    texture: cloudy
    ice: cubed
    garnishes: [pineapple]

- id: japanese-slipper
  name: Japanese Slipper
  sourceId: traditional
  tags: [Sour, Modern classic, Fruity]
  glass: Martini
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: melon liqueur, amount: 30, unit: ml }
    - { name: Cointreau, amount: 30, unit: ml }
    - { name: lemon juice, amount: 30, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: maraschino cherry, amount: 1, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Rinse the cherry so that it cannot tint the drink, and place it in the point of a chilled martini glass.
    - Shake the melon liqueur, Cointreau and lemon juice with ice for 12 seconds.
    - Fine-strain slowly over the cherry.
  servingTip: Serve it very cold with something salty, such as edamame or salt-and-pepper squid.
  info: Only the melon liqueur is Japanese, as Jean-Paul Bourguignon created the drink at Mietta's in Melbourne in 1984. A full measure of lemon makes it much sharper than its color leads you to expect.
  illustrationSpec:
    colors: ['#CDF07E', '#86D645']
    texture: cloudy
    garnishes: [cherry]

- id: aperol-sour
  name: Aperol Sour
  sourceId: traditional
  tags: [Sour, Bitter, Low alcohol, Aperitif]
  glass: Coupe
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: Aperol, amount: 60, unit: ml }
    - { name: lemon juice, amount: 22.5, unit: ml }
    - { name: egg white, amount: 22.5, unit: ml }
    - { name: simple syrup, amount: 7.5, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: orange, amount: 1, unit: piece, note: 'Twist, to garnish', isOptional: true }
  steps:
    - Shake the Aperol, lemon juice, egg white and simple syrup with ice for 10 seconds.
    - Strain into a cup, throw out the ice and pour the drink back into the shaker.
    - Shake for 15 seconds more, which builds a tall foam without adding water.
    - Pour into a chilled coupe and squeeze the orange twist over the foam.
  servingTip: Light enough for late afternoon, it goes well with potato chips and green olives.
  info: With no base spirit, this tastes like a gently bitter orange sherbet and is weaker than wine. The raw egg white gives it body, so replace it with pasteurized white or aquafaba rather than leaving it out.
  illustrationSpec:
    colors: ['#FDA765', '#F56F35']
    texture: cloudy
    topping: foam
    toppingColor: '#FFEBDA'
    garnishes: [orange-twist]

- id: brandy-daisy
  name: Brandy Daisy
  sourceId: traditional
  tags: [Sour, Classic, Herbal, Refreshing]
  glass: Rocks
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: brandy, amount: 45, unit: ml }
    - { name: yellow Chartreuse, amount: 22.5, unit: ml }
    - { name: lemon juice, amount: 22.5, unit: ml }
    - { name: soda water, amount: 30, unit: ml, note: Chilled }
    - { name: crushed ice, unit: to_taste }
    - { name: mint, amount: 1, unit: piece, note: 'Sprig, to garnish', isOptional: true }
    - { name: raspberries, amount: 2, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Shake the brandy, Chartreuse and lemon juice with a handful of crushed ice for 6 seconds.
    - Pour the soda water into a rocks glass and strain the drink onto it, so that the two mix without stirring.
    - Fill to the brim with crushed ice and decorate with the mint and raspberries.
  servingTip: Dress it with whatever berries are in season and drink it outdoors through a short straw.
  info: A daisy is a nineteenth-century sour sweetened with a liqueur and loosened with a squirt of soda. Early ones used orange cordial, and the yellow Chartreuse of later recipes adds honey and anise.
  illustrationSpec:
    colors: ['#F9E595', '#E8BC48']
    texture: cloudy
    ice: crushed
    garnishes: [mint, raspberry]
    effects: [bubbles, straw]
