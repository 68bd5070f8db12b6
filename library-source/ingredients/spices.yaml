- id: salt
  name: salt
  aliases: [sea salt, fine salt, table salt]
  description: A pinch softens bitterness and makes fruit and chocolate taste fuller.
  gramsPerCup: 290

- id: coarse-salt
  name: coarse salt
  aliases: [kosher salt, flaky salt, flaky sea salt]
  parentId: salt
  description: Large crystals cling to a rim without making each sip too salty.
  substituteIds: [salt]
  gramsPerCup: 220

- id: black-salt
  name: black salt
  aliases: [kala namak]
  description: A pinkish, sulfurous salt that gives Indian coolers their savory tang.
  substituteIds: [salt]

- id: celery-salt
  name: celery salt
  allergens: [celery]
  description: Salt mixed with ground celery seed, for seasoning and rimming tomato drinks.

- id: chili-lime-seasoning
  name: chili-lime seasoning
  aliases: [Tajín, chili-lime salt]
  description: A mild, sour Mexican blend of chili, dried lime and salt.

- id: black-pepper
  name: black pepper
  aliases: [pepper, ground black pepper]
  description: Grind it at the last moment, as its aroma fades long before its heat.
  madeFromIds: [black-peppercorns]

- id: black-peppercorns
  name: black peppercorns
  aliases: [peppercorns]
  description: Lightly cracked, they warm a simmered drink and strain out cleanly.
  substituteIds: [black-pepper]

- id: cayenne-pepper
  name: cayenne pepper
  aliases: [cayenne, ground red chili]
  description: A fine, hot chili powder whose burn builds over several sips.

- id: cinnamon-stick
  name: cinnamon stick
  aliases: [canela, cinnamon quill]
  description: Soft Ceylon sticks are floral, while hard cassia is hotter and sweeter.
  substituteIds: [ground-cinnamon]
  gramsPerPiece: 3
  pieceNames: [stick, sticks]

- id: ground-cinnamon
  name: ground cinnamon
  aliases: [cinnamon]
  description: It floats rather than dissolves, so mix it with sugar or blend it in.
  madeFromIds: [cinnamon-stick]

- id: nutmeg
  name: nutmeg
  aliases: [ground nutmeg, grated nutmeg]
  description: Grate it from the whole seed directly over the drink, and sparingly, since it is toxic by the spoonful.

- id: cloves
  name: cloves
  aliases: [whole cloves]
  description: Potent, slightly numbing buds, of which a few season a whole pot.

- id: allspice-berries
  name: allspice berries
  aliases: [allspice, pimento berries]
  description: Dried Jamaican berries that suggest clove, cinnamon and pepper at once.
  substituteIds: [cloves]

- id: star-anise
  name: star anise
  description: A licorice-scented pod that takes over if it simmers too long.
  substituteIds: [anise-seeds]

- id: anise-seeds
  name: anise seeds
  aliases: [aniseed, anise]
  description: Small seeds with a sweeter, gentler licorice taste than star anise.
  substituteIds: [star-anise, fennel-seeds]

- id: cardamom-pods
  name: cardamom pods
  aliases: [green cardamom, cardamom, elaichi]
  description: Crack the green husks so that the liquid reaches the black seeds.
  substituteIds: [ground-cardamom]

- id: ground-cardamom
  name: ground cardamom
  aliases: [cardamom powder]
  description: Convenient for lassis and shakes, but it loses its scent within months.
  madeFromIds: [cardamom-pods]

- id: ground-ginger
  name: ground ginger
  aliases: [dried ginger, dry ginger powder, sukku]
  description: Hotter and less lemony than the fresh root.

- id: ground-turmeric
  name: ground turmeric
  aliases: [turmeric, turmeric powder, haldi]
  description: An earthy yellow powder that loses its raw taste after a short simmer.
  substituteIds: [fresh-turmeric]

- id: fennel-seeds
  name: fennel seeds
  aliases: [saunf]
  description: The greenest seeds are the sweetest; crush them lightly before steeping.
  substituteIds: [anise-seeds]
  gramsPerCup: 92

- id: cumin-seeds
  name: cumin seeds
  aliases: [jeera]
  description: Toast them in a dry pan until fragrant to bring out their nuttiness.
  gramsPerCup: 96

- id: ground-cumin
  name: ground cumin
  aliases: [roasted cumin powder, cumin]
  description: For drinks, the kind ground from roasted seeds tastes smokier and less raw.
  madeFromIds: [cumin-seeds]

- id: coriander-seeds
  name: coriander seeds
  description: Round seeds with an orange-peel aroma quite unlike the leaf.
  gramsPerCup: 80

- id: caraway-seeds
  name: caraway seeds
  aliases: [caraway]
  description: Sharp, earthy seeds familiar from rye bread.

- id: celery-seeds
  name: celery seeds
  allergens: [celery]
  description: Tiny brown seeds with a warm, slightly bitter flavor far stronger than the stalk.

- id: mustard-seeds
  name: mustard seeds
  aliases: [black mustard seeds, brown mustard seeds]
  allergens: [mustard]
  description: Small dark seeds that pop in hot fat and turn nutty instead of sharp.

- id: ground-mustard
  name: ground mustard
  aliases: [mustard powder]
  allergens: [mustard]
  description: Develops its heat a few minutes after it meets cold liquid.

- id: juniper-berries
  name: juniper berries
  aliases: [juniper]
  description: Crush these culinary berries to release the pine aroma of gin.

- id: saffron
  name: saffron
  aliases: [saffron threads, kesar]
  description: Soak the threads in a little warm liquid first to draw out their color.

- id: sumac
  name: sumac
  aliases: [ground sumac]
  description: A dark red, lemony spice; choose one without added salt.
  gramsPerCup: 120

- id: grains-of-selim
  name: grains of Selim
  aliases: [djar, Selim pepper]
  description: Smoky, resinous West African pods that flavor café Touba.
  substituteIds: [black-peppercorns]
  gramsPerPiece: 0.6
  pieceNames: [pod, pods]

- id: dried-lime
  name: dried lime
  aliases: [black lime, loomi, noomi basra]
  description: A hollow, sun-dried lime with a sour, musty depth and bitter seeds.
  gramsPerPiece: 5
  pieceNames: [dried lime, dried limes]

- id: dried-mint
  name: dried mint
  description: Earthier than fresh mint and traditional in salted yogurt drinks.
  substituteIds: [mint]

- id: bay-leaves
  name: bay leaves
  aliases: [laurel leaves]
  description: They give up their flavor slowly in a simmer and stay tough, so strain them out.

- id: lemon-myrtle
  name: lemon myrtle
  description: An Australian leaf with a stronger lemon scent than the peel itself.
  substituteIds: [lemon-verbena]

- id: chaat-masala
  name: chaat masala
  description: A sour, salty Indian blend built on dried mango and black salt; its asafetida can include wheat.

- id: pumpkin-pie-spice
  name: pumpkin pie spice
  aliases: [pumpkin spice, mixed spice]
  description: A ready blend of cinnamon, ginger, nutmeg and clove.
  substituteIds: [ground-cinnamon]

- id: vanilla-extract
  name: vanilla extract
  aliases: [vanilla, vanilla essence]
  description: Add it off the heat; most brands are alcohol-based, and alcohol-free versions work the same way.
  substituteIds: [vanilla-bean]

- id: vanilla-bean
  name: vanilla bean
  aliases: [vanilla pod]
  description: Split it and use both the scraped seeds and the pod.
  substituteIds: [vanilla-extract]

- id: almond-extract
  name: almond extract
  aliases: [almond essence]
  allergens: [tree nuts]
  description: A few drops taste of marzipan; most brands are alcohol-based.

- id: peppermint-extract
  name: peppermint extract
  aliases: [mint extract, peppermint essence]
  description: Measure this usually alcohol-based flavoring by the drop, or the drink tastes of toothpaste.

- id: rose-water
  name: rose water
  aliases: [rosewater]
  description: Brands vary greatly in strength, so start with half the amount.

- id: orange-flower-water
  name: orange flower water
  aliases: [orange blossom water]
  description: A heady distillate of bitter orange blossoms, used a few drops at a time.
