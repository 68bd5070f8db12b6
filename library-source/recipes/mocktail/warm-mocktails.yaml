- id: virgin-hot-toddy
  name: Virgin Hot Toddy
  sourceId: traditional
  tags: [Hot, Zero proof, Spiced, Winter]
  glass: Irish coffee glass
  servings: 1
  prepMinutes: 12
  ingredients:
    - { name: honey, amount: 1, unit: tbsp }
    - { name: lemon juice, amount: 15, unit: ml }
    - { name: black tea, amount: 1, unit: tsp }
    - { name: ginger, amount: 3, unit: slice }
    - { name: cloves, amount: 3, unit: piece }
    - { name: cinnamon stick, amount: 1, unit: piece }
    - { name: water, amount: 240, unit: ml }
    - { name: lemon, amount: 1, unit: slice, note: To garnish, isOptional: true }
  steps:
    - Simmer the ginger, cloves and cinnamon stick in the water for 5 minutes with the lid on.
    - Turn off the heat, add the tea and give it 3 minutes.
    - Strain onto the honey in a warmed glass, stir, and only then add the lemon juice, which tastes flat if it is cooked.
    - Rescue the cinnamon stick for a stirrer and float the lemon slice.
  servingTip: Wrap your hands around it after a wet walk home; near bedtime, make it with rooibos.
  info: Take the whiskey from a toddy and you are left with hot lemon and honey. Tea puts back the color and the dry edge, and ginger the warmth on the way down.
  illustrationSpec:
    colors: ['#EDB555', '#C97A24']
    texture: clear
    garnishes: [cinnamon-stick]
    inclusions: [lemon]
    effects: [steam]

- id: hot-buttered-apple
  name: Hot Buttered Apple
  aliases: [Virgin Hot Buttered Rum]
  sourceId: original
  tags: [Hot, Spiced, Fall, Dessert, Kid-friendly]
  glass: Glass mug
  servings: 2
  prepMinutes: 10
  ingredients:
    - { name: apple cider, amount: 480, unit: ml }
    - { name: butter, amount: 20, unit: g, note: 'Salted, soft' }
    - { name: dark brown sugar, amount: 1, unit: tbsp }
    - { name: ground cinnamon, amount: 0.25, unit: tsp }
    - { name: nutmeg, unit: to_taste }
    - { name: lemon juice, amount: 10, unit: ml }
    - { name: apple, amount: 2, unit: slice, note: To garnish, isOptional: true }
  steps:
    - Mash the butter with the brown sugar, cinnamon and a grating of nutmeg, and divide the paste between warm mugs.
    - Heat the apple cider for about 5 minutes, to 70°C (160°F), when it begins to steam. Add the lemon juice.
    - Pour a splash onto the paste and beat with a fork until it is melted and creamy.
    - Fill with the rest of the cider, still beating, and add an apple slice.
  servingTip: Drink it with a cider doughnut before the butter gathers on top, but let a child's mug cool first and stir it again.
  info: Think of it as apple pie in a mug, crust included. The spiced butter freezes well, so roll a larger batch into a log and slice off a coin whenever you need one.
  illustrationSpec:
    colors: ['#E8B35F', '#BD752A']
    texture: cloudy
    topping: foam
    toppingColor: '#F7E1A8'
    dusting: nutmeg
    garnishes: [apple]
    effects: [steam]

- id: warm-blackcurrant-toddy
  name: Warm Blackcurrant Toddy
  aliases: [Hot Blackcurrant]
  sourceId: traditional
  tags: [Hot, Berry, Winter, Kid-friendly]
  glass: Glass mug
  servings: 1
  prepMinutes: 10
  ingredients:
    - { name: blackcurrant cordial, amount: 45, unit: ml }
    - { name: lemon juice, amount: 10, unit: ml }
    - { name: star anise, amount: 1, unit: piece }
    - { name: orange, amount: 1, unit: slice }
    - { name: hot water, amount: 210, unit: ml }
  steps:
    - Put the star anise and orange slice in a mug and pour on the water straight from the kettle.
    - Cover for 5 minutes to draw out the spice.
    - Press the orange once with a spoon, then stir in the blackcurrant cordial and lemon juice. It is still too hot for a child, so let theirs cool until just warm.
  servingTip: Fill a thermos for sledding or skating, taking out the orange and anise so that they do not turn it bitter.
  info: Hot blackcurrant is a childhood comfort in Britain and the standard ski-trail drink in Finland. Heat makes cordial taste sweeter, which is why it needs the lemon.
  illustrationSpec:
    colors: ['#97275C', '#530E38']
    texture: clear
    garnishes: [star-anise, orange-wheel]
    effects: [steam]

- id: sahlab
  name: Sahlab
  aliases: [Salep, Sahlep]
  sourceId: traditional
  tags: [Hot, Creamy, Floral, Regional, Winter]
  glass: Teacup
  servings: 2
  prepMinutes: 12
  ingredients:
    - { name: whole milk, amount: 450, unit: ml }
    - { name: cornstarch, amount: 16, unit: g }
    - { name: orange flower water, amount: 0.5, unit: tsp }
    - { name: sugar, amount: 2, unit: tbsp }
    - { name: ground cinnamon, unit: to_taste, note: For dusting }
    - { name: pistachios, amount: 1, unit: tbsp, note: 'Chopped, to garnish', isOptional: true }
    - { name: shredded coconut, amount: 2, unit: tsp, note: To garnish, isOptional: true }
  steps:
    - Whisk the cornstarch and sugar into the milk while it is still cold.
    - Bring it to a simmer over medium heat, whisking into the corners of the pan, for about 6 minutes.
    - Let it bubble lazily for 2 minutes, until it coats the whisk and no longer tastes of starch.
    - Add the orange flower water, pour into cups and cover the surface with cinnamon, pistachios and coconut.
  servingTip: Start with a spoon, because the thick milk holds its heat far longer than you expect.
  info: This is winter street food from Istanbul to Cairo. It was originally thickened with the ground tubers of wild orchids, but those are now protected and costly, and most homes use cornstarch.
  illustrationSpec:
    colors: ['#FFFBF1', '#F5EAD3']
    texture: creamy
    dusting: pistachio
    effects: [steam]

- id: atole-de-vainilla
  name: Atole de Vainilla
  aliases: [Atole, Vanilla Atole]
  sourceId: traditional
  tags: [Hot, Creamy, Regional, Breakfast, Kid-friendly]
  glass: Mug
  servings: 4
  prepMinutes: 25
  ingredients:
    - { name: masa harina, amount: 60, unit: g }
    - { name: milk, amount: 600, unit: ml }
    - { name: vanilla bean, amount: 1, unit: piece, note: Split }
    - { name: panela, amount: 75, unit: g, note: 'Sold in Mexico as piloncillo, chopped' }
    - { name: cinnamon stick, amount: 1, unit: piece, note: Plus more to garnish }
    - { name: water, amount: 480, unit: ml }
    - { name: salt, unit: to_taste }
  steps:
    - Simmer the panela, vanilla bean and cinnamon in half of the water for 6 minutes, until the lumps have melted.
    - Whisk the masa harina into the other half, cold, and pour it through a sieve into the pan.
    - Add the milk and a pinch of salt and stir over medium-low heat for 12 minutes, scraping the bottom, until it is like thin custard.
    - Take out the pod and the cinnamon and ladle into mugs, with a fresh stick in each if you like.
  servingTip: Tamales and atole are Mexico's cold-morning breakfast, and the required pair on Candlemas.
  info: Hot corn drinks were made in Mesoamerica long before milk or sugar arrived. Only masa harina gives the right tortilla-like aroma; cornmeal stays sandy. It thickens as it stands, so reheat leftovers with extra milk.
  illustrationSpec:
    colors: ['#F5E3C0', '#E4C795']
    texture: creamy
    garnishes: [cinnamon-stick]
    effects: [steam]

- id: api-morado
  name: Api Morado
  sourceId: traditional
  tags: [Hot, Spiced, Regional, Breakfast, Plant-based]
  glass: Glass mug
  servings: 4
  prepMinutes: 105
  ingredients:
    - { name: purple corn flour, amount: 80, unit: g }
    - { name: cinnamon stick, amount: 2, unit: piece }
    - { name: orange, amount: 2, unit: piece, note: 'Strips of peel, plus more to garnish' }
    - { name: cloves, amount: 3, unit: piece }
    - { name: sugar, amount: 100, unit: g }
    - { name: lime juice, amount: 22.5, unit: ml }
    - { name: water, amount: 1320, unit: ml }
  steps:
    - Stir the purple corn flour into a third of the water and let it soak for 60 minutes.
    - Boil the remaining water with the cinnamon, cloves and orange peel, covered, for 10 minutes, then lift out the spices and peel.
    - Pour in the soaked flour, stirring constantly, and simmer on low for 25 minutes, until glossy. It sputters, so use a long spoon.
    - Stir in the sugar and then the lime juice, which brightens the purple.
    - Serve in heatproof glasses with a fresh twist of orange. Sip with care, as it stays scalding under the surface.
  servingTip: Have it at dawn, as in the markets of Oruro and La Paz, with a fried cheese pastel dusted with sugar.
  info: Bolivia's highland breakfast is thick, fruity and as purple as grape jelly. Vendors often pour it side by side with white corn api, so that the two marble in the glass.
  illustrationSpec:
    colors: ['#8F2F6E', '#59164D']
    texture: creamy
    garnishes: [orange-twist]
    effects: [steam]

- id: anijsmelk
  name: Anijsmelk
  aliases: [Dutch Anise Milk]
  sourceId: traditional
  tags: [Hot, Bedtime, Creamy, Regional, Kid-friendly]
  glass: Mug
  servings: 2
  prepMinutes: 18
  ingredients:
    - { name: milk, amount: 480, unit: ml }
    - { name: anise seeds, amount: 2, unit: tsp }
    - { name: sugar, amount: 1, unit: tbsp }
    - { name: star anise, amount: 2, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Crush the anise seeds lightly with the sugar, which soaks up their oil.
    - Warm them in the milk over low heat for 5 minutes, until small bubbles ring the pan.
    - Cover and steep off the heat for 10 minutes.
    - Reheat briefly, pour through a tea strainer into mugs and float a star anise in each.
  servingTip: Sip it last thing at night, with a speculaas cookie.
  info: The Dutch drink this at bedtime and after skating, often made with anise-flavored sugar cubes. Milk softens the licorice taste so much that people who dislike the candy are often won over.
  illustrationSpec:
    colors: ['#FFFCF3', '#F6EEDB']
    texture: creamy
    garnishes: [star-anise]
    effects: [steam]

- id: vanilla-steamer
  name: Vanilla Steamer
  aliases: [Vanilla Crème]
  sourceId: traditional
  tags: [Hot, Creamy, Kid-friendly, Bedtime]
  glass: Coffee cup
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: milk, amount: 210, unit: ml, note: Cold }
    - { name: vanilla syrup, amount: 15, unit: ml }
    - { name: ground cinnamon, unit: to_taste, note: For dusting, isOptional: true }
  steps:
    - Add the vanilla syrup to the cold milk, so that the foam will be flavored as well.
    - Steam it to 60°C (140°F), or heat it in a pan and whip it with a frother for 20 seconds.
    - Knock the pitcher on the counter, pour into a warm cup and dust with cinnamon.
  servingTip: For a child, stop at 50°C (120°F) and test a sip yourself first.
  info: A steamer is the coffee shop's latte without the espresso. Milk tastes sweetest well below a simmer, and overheating it brings an eggy smell that no syrup can hide.
  illustrationSpec:
    colors: ['#FCF4E1', '#F3E3C2']
    texture: creamy
    topping: foam
    dusting: cinnamon
    effects: [steam]

- id: bajigur
  name: Bajigur
  sourceId: traditional
  tags: [Hot, Creamy, Spiced, Regional, Plant-based]
  glass: Glass mug
  servings: 3
  prepMinutes: 22
  ingredients:
    - { name: coconut milk, amount: 300, unit: ml }
    - { name: palm sugar, amount: 70, unit: g, note: 'Dark, shaved' }
    - { name: ginger, amount: 30, unit: g, note: Unpeeled }
    - { name: pandan leaves, amount: 1, unit: piece, note: Knotted }
    - { name: water, amount: 480, unit: ml }
    - { name: salt, unit: to_taste }
    - { name: cinnamon stick, amount: 3, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Hold the ginger in a flame with tongs, or turn it in a dry pan, for 3 minutes, until blackened in spots. Scrape and flatten it.
    - Boil it with the palm sugar, pandan and water for 8 minutes.
    - Lower the heat, add the coconut milk and a pinch of salt, and stir without stopping for 4 minutes so that it does not split.
    - Strain into mugs as soon as it begins to bubble, and add the cinnamon sticks.
  servingTip: On a rainy evening, set it out with steamed banana, sweet potato or boiled peanuts.
  info: Pushcarts sell this Sundanese drink in the cool highlands of West Java. Dark aren palm sugar gives it a smoky toffee taste, and some sellers deepen it with a spoonful of ground coffee.
  illustrationSpec:
    colors: ['#DDBC92', '#BA8A58']
    texture: creamy
    garnishes: [cinnamon-stick]
    effects: [steam]
