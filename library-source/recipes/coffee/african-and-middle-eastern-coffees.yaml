- id: turkish-coffee
  name: Turkish Coffee
  aliases: [Greek Coffee, Türk Kahvesi]
  sourceId: traditional
  tags: [Regional, Classic, Brewed, Hot, After dinner]
  glass: Espresso cup
  servings: 2
  prepMinutes: 8
  ingredients:
    - { name: Turkish ground coffee, amount: 14, unit: g }
    - { name: water, amount: 150, unit: ml, note: Cold }
    - { name: sugar, amount: 2, unit: tsp, isOptional: true }
  steps:
    - Stir the ground coffee, water and sugar together in a cezve or your narrowest pan, then put the spoon away.
    - Set it over low heat for 3 to 4 minutes, watching as a dark foam gathers and closes toward the center.
    - As the foam starts to rise, lift the pot off and spoon some into each cup. Do not let it boil.
    - Let it rise once more, then pour slowly down the side of the cups, grounds and all.
    - Wait 2 minutes for the grounds to sink.
  servingTip: Serve with water and a piece of Turkish delight, and stop sipping when you reach the mud.
  info: Ask about sugar before you start, because the cup cannot be stirred afterward. The coffee must be as fine as flour, which few home grinders manage, and a good cup is judged by its unbroken foam.
  illustrationSpec:
    colors: ['#5A341D', '#2A160B']
    texture: cloudy
    topping: crema
    toppingColor: '#A87444'
    effects: [steam]

- id: arabic-coffee
  name: Arabic Coffee
  aliases: [Qahwa, Gahwa, Saudi Coffee]
  sourceId: traditional
  tags: [Regional, Spiced, Brewed, Hot]
  glass: Tea bowl
  servings: 4
  prepMinutes: 22
  ingredients:
    - { name: ground coffee, amount: 20, unit: g, note: 'Very light roast, coarse grind' }
    - { name: ground cardamom, amount: 2, unit: tsp, note: Freshly and coarsely ground }
    - { name: saffron, unit: to_taste, isOptional: true }
    - { name: water, amount: 600, unit: ml }
    - { name: cloves, amount: 2, unit: piece, isOptional: true }
  steps:
    - Bring the water to a boil, add the ground coffee and simmer gently for 10 minutes, watching that it does not foam over.
    - Put the cardamom, cloves and a pinch of saffron in a warmed dallah or a thermos.
    - Let the coffee settle off the heat for 2 minutes, then strain it onto the spices.
    - Close the pot and infuse for 5 minutes.
    - Pour through a small strainer into handleless cups, filling each only a third of the way.
  servingTip: Offer dates, hand each cup with your right hand, and keep refilling until the guest wiggles the empty cup.
  info: The welcome drink of the Arabian Peninsula is golden, unsweetened and as much cardamom as coffee. It needs beans roasted only to tan, which Middle Eastern groceries sell as Saudi or Gulf roast.
  illustrationSpec:
    colors: ['#DDB45A', '#B98632']
    texture: cloudy
    dusting: saffron
    effects: [steam]

- id: ethiopian-buna
  name: Ethiopian Buna
  aliases: [Jebena Coffee]
  sourceId: traditional
  tags: [Regional, Brewed, Hot, After dinner]
  glass: Tea bowl
  servings: 5
  prepMinutes: 25
  ingredients:
    - { name: coffee beans, amount: 45, unit: g, note: 'Ethiopian, as freshly roasted as possible' }
    - { name: water, amount: 500, unit: ml }
    - { name: sugar, unit: to_taste, isOptional: true }
  steps:
    - Shake the coffee beans in a dry pan over medium heat for 1 minute, until fragrant, and carry the pan around for your guests to smell.
    - Pound or grind them medium-fine while the water heats in a jebena or a narrow pot.
    - Add the grounds and simmer for 5 minutes. Whenever the coffee climbs the neck, pour a little out and tip it back in.
    - Rest the pot at a tilt for 5 minutes, so that the grounds collect in its belly.
    - Pour in one thin, unbroken stream across a tray of small cups, and offer the sugar.
  servingTip: Pass a bowl of fresh popcorn, and brew the same grounds twice more for the customary three rounds.
  info: A full Ethiopian coffee ceremony starts with green beans roasted over coals and lasts an hour or more; warming roasted beans is a shortcut to the aroma. The cup is strong and winey, and in some regions it is salted instead of sweetened.
  illustrationSpec:
    colors: ['#573019', '#27130A']
    texture: cloudy
    effects: [steam]

- id: cafe-touba
  name: Café Touba
  sourceId: traditional
  tags: [Regional, Spiced, Brewed, Hot, Smoky]
  glass: Small glass
  servings: 4
  prepMinutes: 15
  ingredients:
    - { name: dark roast ground coffee, amount: 40, unit: g }
    - { name: grains of Selim, amount: 5, unit: g }
    - { name: sugar, amount: 45, unit: g }
    - { name: water, amount: 600, unit: ml }
    - { name: cloves, amount: 2, unit: piece, isOptional: true }
  steps:
    - Toast the grains of Selim and the cloves in a dry pan for 3 minutes, until they crackle and smell of resin.
    - Grind them to a powder, pods included, and mix with the ground coffee in a cloth or paper filter.
    - Boil the water and pour it through a little at a time, then dissolve the sugar in the brew.
    - Pour it back and forth between two pitchers, over the sink, until it foams, and serve in small glasses.
  servingTip: In Dakar it is bought from a street cart in the morning, along with a filled baguette.
  info: Senegal's peppery coffee takes its name from Touba, the holy city of the Mouride Sufi order. The spice, djar in Wolof, tastes of smoke, pepper and eucalyptus and needs plenty of sugar beside it.
  illustrationSpec:
    colors: ['#5F3319', '#2B1409']
    texture: clear
    topping: crema
    effects: [steam]

- id: nous-nous
  name: Nous Nous
  aliases: [Nouss Nouss]
  sourceId: traditional
  tags: [Regional, Espresso, Hot, Breakfast]
  glass: Tea glass
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: espresso, amount: 50, unit: ml }
    - { name: milk, amount: 50, unit: ml }
    - { name: sugar cube, amount: 2, unit: piece, isOptional: true }
  steps:
    - Steam the milk until very frothy and about 65°C (150°F), and half fill a small tea glass with it.
    - Let the espresso run slowly through the froth, so that it settles in a dark band above the milk.
    - Set the glass on a saucer with the sugar cubes beside it.
  servingTip: Take a chair facing the street and have it with msemen, the flaky griddle bread, and honey.
  info: The name is Moroccan Arabic for half and half. It has the proportions of a cortado, but the milk goes in first and carries a good deal more foam.
  illustrationSpec:
    colors: ['#7E4B24', '#E8D2B0']
    isLayered: true
    texture: creamy
    topping: foam
    effects: [steam]

- id: qishr
  name: Qishr
  aliases: [Coffee Husk Tea]
  sourceId: traditional
  tags: [Regional, Spiced, Fruity, Hot, Brewed]
  glass: Tea glass
  servings: 4
  prepMinutes: 18
  ingredients:
    - { name: cascara, amount: 30, unit: g }
    - { name: ground ginger, amount: 1, unit: tsp }
    - { name: cinnamon stick, amount: 1, unit: piece }
    - { name: sugar, amount: 2, unit: tbsp }
    - { name: water, amount: 750, unit: ml }
  steps:
    - Crush the cascara roughly in a mortar, to flakes and not to dust.
    - Put it in a pot with the water, ginger, cinnamon stick and sugar and bring to a boil.
    - Simmer for 8 minutes, until the husks sink and the liquid is a clear amber.
    - Cover for 3 minutes, then strain into small glasses.
  servingTip: Yemenis drink it after lunch and into the evening, when bean coffee would feel heavy.
  info: Brewed from the dried fruit around the coffee bean, qishr tastes of raisins and tamarind, with a ginger burn and less caffeine than coffee. Buy coffee cascara, not cascara sagrada, which is an unrelated laxative bark.
  illustrationSpec:
    colors: ['#DB9440', '#A9541C']
    texture: clear
    effects: [steam]

- id: kahawa-tangawizi
  name: Kahawa Tangawizi
  aliases: [Swahili Ginger Coffee]
  sourceId: traditional
  tags: [Regional, Spicy, Brewed, Hot]
  glass: Tea bowl
  servings: 4
  prepMinutes: 18
  ingredients:
    - { name: ground coffee, amount: 30, unit: g, note: Fine grind }
    - { name: ginger, amount: 20, unit: g }
    - { name: cardamom pods, amount: 4, unit: piece }
    - { name: water, amount: 520, unit: ml }
    - { name: sugar, unit: to_taste, isOptional: true }
  steps:
    - Pound the ginger and cardamom pods together until the ginger is stringy and wet.
    - Boil them in the water for 7 minutes.
    - Turn the heat low, stir in the ground coffee and let it barely bubble for 3 minutes.
    - Strain through a fine sieve into tiny cups, with sugar only for those who ask.
  servingTip: Alternate sips with bites of kashata, the peanut or coconut brittle that coffee sellers carry.
  info: In Swahili the name is simply ginger coffee. Vendors in Zanzibar and Mombasa pour it from pots kept hot over charcoal, and it is meant to be bitter and to catch at the throat.
  illustrationSpec:
    colors: ['#6C3D1B', '#351A0B']
    texture: cloudy
    glaze: green
    effects: [steam]

- id: hawaij-coffee
  name: Hawaij Coffee
  aliases: [Yemeni Spiced Coffee]
  sourceId: traditional
  tags: [Regional, Spiced, Brewed, Hot, Winter]
  glass: Small glass
  servings: 2
  prepMinutes: 10
  ingredients:
    - { name: Turkish ground coffee, amount: 18, unit: g }
    - { name: ground ginger, amount: 0.25, unit: tsp }
    - { name: ground cardamom, amount: 0.25, unit: tsp }
    - { name: ground cinnamon, amount: 0.125, unit: tsp }
    - { name: clove, amount: 1, unit: piece }
    - { name: sugar, amount: 2, unit: tsp, isOptional: true }
    - { name: water, amount: 300, unit: ml }
  steps:
    - Crush the clove finely and mix it with the ginger, cardamom and cinnamon to make the hawaij.
    - Heat the water and sugar in a small pot until steaming, then stir in the ground coffee and the spices.
    - Keep it over low heat for about 2 minutes, until it swells toward the rim, and take it off.
    - Pour into small glasses and give the grounds 3 minutes to settle.
  servingTip: A slice of halva or a few sesame cookies will tame the ginger.
  info: Yemen has two spice blends called hawaij, so if you buy one ready-made, get the kind for coffee and not the cumin and turmeric one for soup. Yemenite Jews brought it to Israel, where it is now a supermarket staple.
  illustrationSpec:
    colors: ['#71421F', '#38200F']
    texture: cloudy
    topping: crema
    toppingColor: '#B9864E'
    effects: [steam]
