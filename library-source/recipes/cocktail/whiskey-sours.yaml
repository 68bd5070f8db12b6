- id: whiskey-sour
  name: Whiskey Sour
  aliases: [Whisky Sour, Bourbon Sour]
  sourceId: iba
  tags: [Sour, Classic, Citrus]
  glass: Rocks
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: bourbon, amount: 45, unit: ml }
    - { name: lemon juice, amount: 25, unit: ml }
    - { name: simple syrup, amount: 20, unit: ml }
    - { name: egg white, amount: 20, unit: ml, note: For foam, isOptional: true }
    - { name: ice, unit: to_taste }
    - { name: orange, amount: 1, unit: slice, note: To garnish, isOptional: true }
    - { name: maraschino cherry, amount: 1, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Measure the bourbon, lemon juice and simple syrup into a shaker.
    - If you want the foam, add the egg white and shake for 15 seconds before any ice goes in.
    - Fill with ice and shake for 12 seconds, until the shaker is almost too cold to hold.
    - Strain over fresh ice in a rocks glass and garnish with the orange slice and cherry.
  servingTip: It stands up well to barbecue, fried chicken and anything else smoky or rich.
  info: Fresh lemon instead of bottled sour mix is what makes this worth the trouble. With egg white it is round and velvety, and without it brighter and more like lemonade. The white stays raw, so pasteurized is the safer choice.
  illustrationSpec:
    colors: ['#F6D98C', '#E6AE4C']
    texture: cloudy
    ice: cubed
    topping: foam
    garnishes: [orange-wheel, cherry]

- id: new-york-sour
  name: New York Sour
  sourceId: iba
  tags: [Sour, Classic, Fruity]
  glass: Rocks
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: rye whiskey, amount: 60, unit: ml, note: Or bourbon }
    - { name: red wine, amount: 15, unit: ml, note: Dry and fruity }
    - { name: lemon juice, amount: 30, unit: ml }
    - { name: simple syrup, amount: 22.5, unit: ml }
    - { name: egg white, amount: 3, unit: dash, note: For a softer texture, isOptional: true }
    - { name: ice, unit: to_taste }
    - { name: lemon, amount: 1, unit: piece, note: 'Twist, to garnish', isOptional: true }
  steps:
    - Put the rye, lemon juice, simple syrup and the egg white, if using, in a shaker with ice and shake hard for 15 seconds.
    - Strain into a rocks glass over fresh ice, leaving a finger of room at the top.
    - Hold a spoon upside down just above the surface and dribble the red wine over it, so that it spreads into a band.
    - Set the lemon twist on the rim without disturbing the layers.
  servingTip: Skip the straw and sip from the rim, so that each mouthful passes through the wine.
  info: Malbec or Shiraz adds dark fruit and a little tannin to a whiskey sour. The wine must be dry, because a sweet one is heavy and sinks. Leave out the egg white if you avoid raw egg.
  illustrationSpec:
    colors: ['#8A1634', '#F0C56C', '#EDBD5E', '#E9B452']
    isLayered: true
    texture: cloudy
    ice: cubed
    garnishes: [lemon-twist]

- id: paper-plane
  name: Paper Plane
  sourceId: iba
  tags: [Sour, Modern classic, Bitter]
  glass: Coupe
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: bourbon, amount: 30, unit: ml }
    - { name: Amaro Nonino, amount: 30, unit: ml }
    - { name: Aperol, amount: 30, unit: ml }
    - { name: lemon juice, amount: 30, unit: ml }
    - { name: ice, unit: to_taste }
  steps:
    - Pour equal measures of bourbon, Amaro Nonino, Aperol and lemon juice into a shaker.
    - Shake with ice for just 8 seconds. There is little strong spirit here, and a long shake makes it watery.
    - Fine-strain into a well-chilled coupe and leave it ungarnished.
  servingTip: Fold a tiny paper airplane and clip it to the rim if you have a minute to spare.
  info: Sam Ross created this bittersweet, orange-toned sour for the Violet Hour in Chicago and named it after an M.I.A. song. Amaro Montenegro is the closest common swap for Nonino, while darker amari take over.
  illustrationSpec:
    colors: ['#F9A45C', '#EB6B2E']
    texture: cloudy

- id: penicillin
  name: Penicillin
  sourceId: iba
  tags: [Sour, Modern classic, Smoky, Spiced]
  glass: Rocks
  servings: 1
  prepMinutes: 6
  ingredients:
    - { name: Scotch, amount: 60, unit: ml, note: Blended }
    - { name: ginger, amount: 3, unit: slice, note: 'Coin-size, plus more to garnish' }
    - { name: honey syrup, amount: 22.5, unit: ml }
    - { name: lemon juice, amount: 22.5, unit: ml }
    - { name: Islay Scotch, amount: 7.5, unit: ml, note: To float }
    - { name: ice, unit: to_taste }
  steps:
    - Pound the ginger in a shaker with a muddler until it is a wet, stringy pulp.
    - Add the blended Scotch, honey syrup and lemon juice.
    - Shake with ice for 15 seconds, then fine-strain over fresh ice in a rocks glass to catch the fibers.
    - Ease the Islay Scotch onto the surface from a spoon, leave it floating and set a fresh slice of ginger on the rim.
  servingTip: Offer a piece of candied ginger to nibble, and no straw, since the smoke sits on top.
  info: Sam Ross first made it at Milk & Honey in New York in 2005. You smell peat and then taste honey, lemon and hot ginger, a sequence that wins over many people who think they dislike Scotch.
  illustrationSpec:
    colors: ['#E9BB5E', '#F5DA8A', '#EDC765']
    texture: cloudy
    ice: block
    garnishes: [ginger]

- id: trinidad-sour
  name: Trinidad Sour
  sourceId: iba
  tags: [Sour, Modern classic, Bitter, Spiced]
  glass: Nick and Nora
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: Angostura bitters, amount: 45, unit: ml }
    - { name: orgeat, amount: 30, unit: ml }
    - { name: lemon juice, amount: 22.5, unit: ml }
    - { name: rye whiskey, amount: 15, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: lemon, amount: 1, unit: piece, note: 'Twist, to garnish', isOptional: true }
  steps:
    - Pry the plastic dasher out of the Angostura bitters and measure them into a shaker over the sink, because they stain.
    - Add the orgeat, lemon juice, rye and ice, and shake hard for 15 seconds.
    - Strain into a chilled Nick and Nora glass, where a rust-colored froth will form, and add the lemon twist.
  servingTip: Sip it after a heavy meal, in the place where you might have an amaro.
  info: The amount of bitters is not a misprint. Giuseppe González made them the base spirit, and with enough almond syrup they taste of clove, cinnamon and sour cherry. Angostura is as strong as whiskey, so count this as a full drink.
  illustrationSpec:
    colors: ['#B9452C', '#7F2018']
    texture: cloudy
    topping: foam
    toppingColor: '#E3A585'
    garnishes: [lemon-twist]

- id: gold-rush
  name: Gold Rush
  sourceId: traditional
  tags: [Sour, Modern classic, Citrus]
  glass: Rocks
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: bourbon, amount: 60, unit: ml }
    - { name: honey syrup, amount: 22.5, unit: ml }
    - { name: lemon juice, amount: 22.5, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: lemon, amount: 1, unit: piece, note: 'Twist, to garnish', isOptional: true }
  steps:
    - Combine the bourbon, lemon juice and honey syrup in a shaker. Straight honey will not do, because it hardens as soon as it is cold.
    - Shake with ice for 12 seconds, until a light froth forms.
    - Strain into a rocks glass over the biggest piece of ice you have and tuck the lemon twist beside it.
  servingTip: Make it on the first cool evening of fall, with sharp cheddar and sliced apple.
  info: Although it tastes like an old standard, it came out of New York's Milk & Honey in the early 2000s. Clover honey keeps it mellow, and wildflower gives it a muskier edge.
  illustrationSpec:
    colors: ['#F7D470', '#E3A62F']
    texture: cloudy
    ice: block
    garnishes: [lemon-twist]

- id: brown-derby
  name: Brown Derby
  sourceId: traditional
  tags: [Sour, Classic, Citrus, Brunch]
  glass: Coupe
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: bourbon, amount: 45, unit: ml }
    - { name: grapefruit juice, amount: 30, unit: ml, note: Freshly squeezed }
    - { name: honey syrup, amount: 15, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: grapefruit, amount: 1, unit: piece, note: 'Twist, to garnish', isOptional: true }
  steps:
    - Taste the grapefruit juice, and if it is a sweet ruby kind, hold back a little of the honey syrup.
    - Shake both with the bourbon and ice for 12 seconds.
    - Fine-strain into a chilled coupe and squeeze a wide grapefruit twist over it for a bitter top note.
  servingTip: Its gentle acidity suits a brunch of biscuits and salty ham.
  info: It shares a name with the hat-shaped Los Angeles restaurant of Hollywood's golden age. Grapefruit is far milder than lemon, so expect a soft, rounded drink in which the bourbon stays in view.
  illustrationSpec:
    colors: ['#F6C08A', '#E28F52']
    texture: cloudy
    garnishes: [grapefruit-twist]

- id: ward-eight
  name: Ward Eight
  aliases: [Ward 8]
  sourceId: traditional
  tags: [Sour, Classic, Fruity]
  glass: Coupe
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: rye whiskey, amount: 60, unit: ml }
    - { name: lemon juice, amount: 15, unit: ml }
    - { name: grenadine, amount: 2, unit: tsp }
    - { name: orange juice, amount: 15, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: maraschino cherries, amount: 2, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Combine the lemon juice, orange juice and grenadine in a shaker, and pour the rye in after them.
    - Add ice and shake for 12 seconds. Look for a sunset orange rather than a bright red.
    - Strain into a cold coupe and spear the cherries on a pick to go across it.
  servingTip: Pour it ahead of a roast turkey or pork dinner, with spiced nuts to pass around.
  info: Boston's best-known cocktail is named for one of the city's old voting wards. A peppery rye matters here, because bourbon with orange and grenadine slides toward fruit punch.
  illustrationSpec:
    colors: ['#F29760', '#D9533A']
    texture: cloudy
    garnishes: [cherry]

- id: lions-tail
  name: Lion's Tail
  sourceId: traditional
  tags: [Sour, Classic, Spiced, Fall]
  glass: Coupe
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: bourbon, amount: 60, unit: ml }
    - { name: allspice dram, amount: 15, unit: ml }
    - { name: lime juice, amount: 15, unit: ml }
    - { name: simple syrup, amount: 1, unit: tsp }
    - { name: Angostura bitters, amount: 1, unit: dash }
    - { name: ice, unit: to_taste }
    - { name: lime, amount: 1, unit: slice, note: 'Wheel, to garnish', isOptional: true }
  steps:
    - Pour the allspice dram into a shaker with care, as even a small excess numbs the other flavors.
    - Add the bourbon, lime juice, simple syrup and bitters, and shake with ice for 15 seconds.
    - Fine-strain into a chilled coupe and notch the lime wheel onto the rim.
  servingTip: It is equally at home beside jerk chicken and a slice of pumpkin pie.
  info: Bourbon rarely meets lime, but Jamaican allspice liqueur ties them together with the scent of clove, nutmeg and pepper. The recipe appears in the Café Royal Cocktail Book of 1937.
  illustrationSpec:
    colors: ['#D9A35E', '#AE6B2E']
    texture: cloudy
    garnishes: [lime-wheel]

- id: blood-and-sand
  name: Blood and Sand
  sourceId: traditional
  tags: [Classic, Fruity, Smoky]
  glass: Nick and Nora
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: Scotch, amount: 30, unit: ml }
    - { name: cherry liqueur, amount: 22.5, unit: ml }
    - { name: sweet vermouth, amount: 22.5, unit: ml }
    - { name: orange juice, amount: 22.5, unit: ml, note: Freshly squeezed }
    - { name: ice, unit: to_taste }
    - { name: orange, amount: 1, unit: piece, note: 'Twist, to garnish', isOptional: true }
  steps:
    - Bring the Scotch, cherry liqueur, sweet vermouth and orange juice together in a shaker.
    - Shake very hard with ice for 15 seconds, since air is what lightens this rich mixture.
    - Fine-strain into a chilled Nick and Nora glass and spray the oil from the orange twist across the froth.
  servingTip: Make it in late winter with blood oranges, which are tarter and deepen the red.
  info: The name comes from Rudolph Valentino's 1922 bullfighting film. The original is equal parts; a little extra Scotch, ideally one with some smoke, keeps the cherry from cloying.
  illustrationSpec:
    colors: ['#C8603A', '#8E2A22']
    texture: cloudy
    garnishes: [orange-twist]

- id: scofflaw
  name: Scofflaw
  sourceId: traditional
  tags: [Sour, Classic, Aperitif]
  glass: Coupe
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: rye whiskey, amount: 45, unit: ml }
    - { name: dry vermouth, amount: 30, unit: ml }
    - { name: grenadine, amount: 15, unit: ml }
    - { name: lemon juice, amount: 15, unit: ml }
    - { name: orange bitters, amount: 1, unit: dash }
    - { name: ice, unit: to_taste }
    - { name: lemon, amount: 1, unit: piece, note: 'Twist, to garnish', isOptional: true }
  steps:
    - Smell the dry vermouth before you pour it into the shaker. There is a lot of it, so it should be fresh and herbal.
    - Add the rye, grenadine, lemon juice and orange bitters, then shake with ice for 12 seconds.
    - Strain into a chilled coupe and drape the lemon twist over the side.
  servingTip: Serve it as they might in Paris, with pâté, cornichons and a baguette.
  info: The word won a 1924 contest to name people who drank in defiance of Prohibition, and a Paris bar promptly turned it into a cocktail. Vermouth makes it lighter and more winelike than other whiskey sours.
  illustrationSpec:
    colors: ['#EC8266', '#C9403C']
    texture: cloudy
    garnishes: [lemon-twist]

- id: algonquin
  name: Algonquin
  sourceId: traditional
  tags: [Classic, Fruity, Aperitif]
  glass: Nick and Nora
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: rye whiskey, amount: 45, unit: ml }
    - { name: dry vermouth, amount: 22.5, unit: ml }
    - { name: pineapple juice, amount: 22.5, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: maraschino cherry, amount: 1, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Pour the rye, dry vermouth and pineapple juice over ice in a shaker.
    - Shake for 10 seconds, just long enough for the juice to raise a thin head.
    - Strain into a chilled Nick and Nora glass and drop in the cherry.
  servingTip: Keep it for the hour before dinner, with a bowl of salted cashews.
  info: Despite the pineapple, this namesake of the Manhattan hotel is dry and not at all tropical. If it strikes you as austere, make the next one with blanc vermouth.
  illustrationSpec:
    colors: ['#F6DC94', '#E4B657']
    texture: cloudy
    garnishes: [cherry]

- id: blinker
  name: Blinker
  sourceId: traditional
  tags: [Sour, Classic, Berry, Citrus]
  glass: Coupe
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: rye whiskey, amount: 60, unit: ml }
    - { name: grapefruit juice, amount: 30, unit: ml, note: 'White, if you can find it' }
    - { name: raspberry syrup, amount: 2, unit: tsp }
    - { name: ice, unit: to_taste }
    - { name: raspberry, amount: 1, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Spoon the raspberry syrup into a shaker and wash the spoon off with the grapefruit juice and rye.
    - Shake with plenty of ice for 15 seconds to take the heat off the whiskey.
    - Fine-strain into a cold coupe and perch the raspberry on the rim.
  servingTip: Its dry, faintly bitter finish works with duck or a plate of cured ham.
  info: The 1930s recipe called for grenadine. Cocktail historian Ted Haigh swapped in raspberry syrup when he revived it, and most bars have followed him.
  illustrationSpec:
    colors: ['#F4A08A', '#DE5F5C']
    texture: cloudy
    garnishes: [raspberry]

- id: camerons-kick
  name: Cameron's Kick
  sourceId: traditional
  tags: [Sour, Classic, Nutty]
  glass: Nick and Nora
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: Scotch, amount: 30, unit: ml }
    - { name: Irish whiskey, amount: 30, unit: ml }
    - { name: orgeat, amount: 15, unit: ml }
    - { name: lemon juice, amount: 15, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: orange, amount: 1, unit: piece, note: 'Twist, to garnish', isOptional: true }
  steps:
    - Thin the orgeat with the lemon juice in a shaker, then add the Scotch and the Irish whiskey.
    - Shake with ice for 12 seconds, until the drink is the color of pale straw.
    - Strain into a chilled Nick and Nora glass and rub the orange twist around the rim before dropping it in.
  servingTip: Oatcakes and smoked trout pick up its malt and light smoke.
  info: Two whiskeys and almond syrup look like a mistake on paper, but this 1920s recipe works because the Irish softens the Scotch. Remember that orgeat contains tree nuts when you make it for others.
  illustrationSpec:
    colors: ['#F8E9BE', '#E9CC86']
    texture: cloudy
    garnishes: [orange-twist]
